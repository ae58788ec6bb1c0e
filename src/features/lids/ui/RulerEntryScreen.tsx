import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingResultCard } from '../../../components/calculator/PendingResultCard';
import { ResultView } from '../../../components/result/ResultView';
import { SaveResultButtons } from '../../../components/result/SaveResultButtons';
import { ToolHeader } from '../../../components/tool/ToolHeader';
import { FooterColumn, ScrollColumn } from '../../../components/ui/Column';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { NumberField } from '../../../components/ui/NumberField';
import { Screen } from '../../../components/ui/Screen';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../theme';
import type { ToolDefinition } from '../../../types/tool';
import { summarizeLids } from '../core/lidSummary';
import { LID_RULER_METHOD } from '../core/methods';
import {
  parseRulerTexts,
  RULER_FIELD_ROWS,
  type RulerTexts,
} from '../core/rulerEntry';

/** Records lid measurements taken with a ruler, when there is no camera to use. */
export function RulerEntryScreen({
  tool,
}: {
  tool: ToolDefinition;
}): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const [texts, setTexts] = useState<RulerTexts>({});
  const [savedTexts, setSavedTexts] = useState(texts);
  const entry = parseRulerTexts(texts);
  const outputs =
    entry.status === 'valid' ? summarizeLids(entry.measures) : null;

  return (
    <Screen avoidsKeyboard>
      <ToolHeader tool={tool} />
      <ScrollColumn width="form">
        {RULER_FIELD_ROWS.map((fields, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, hasLargeText && styles.stack]}
          >
            {fields.map(({ id, rule }) => (
              <View key={id} style={!hasLargeText && styles.cell}>
                <NumberField
                  rule={rule}
                  value={texts[id] ?? ''}
                  onChangeText={text => setTexts({ ...texts, [id]: text })}
                  returnKeyType="done"
                />
              </View>
            ))}
          </View>
        ))}
        {entry.status === 'incomplete' && (
          <PendingResultCard
            title={entry.message}
            message="Leave out what you did not measure."
            isError={false}
          />
        )}
        {outputs && <ResultView summary={outputs} method={LID_RULER_METHOD} />}
      </ScrollColumn>
      <FooterColumn>
        <SaveResultButtons
          draft={
            outputs && {
              toolId: tool.id,
              inputs: [],
              outputs,
              method: LID_RULER_METHOD,
            }
          }
          onSaved={() => setSavedTexts(texts)}
        />
      </FooterColumn>
      <LeaveGuard
        isEnabled={texts !== savedTexts}
        message="The values you have entered will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { flexDirection: 'column' },
  cell: { flex: 1 },
});
