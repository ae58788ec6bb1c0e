import type { ComponentType, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import type { ToolScreenProps } from '../../types/tool';
import { MethodRow } from '../result/MethodSheet';
import { ResultView } from '../result/ResultView';
import { SaveResultButtons } from '../result/SaveResultButtons';
import { ToolHeader } from '../tool/ToolHeader';
import { Button } from '../ui/Button';
import { FooterColumn, ScrollColumn } from '../ui/Column';
import { Screen } from '../ui/Screen';
import type { CalculatorDefinition } from './calculatorDefinition';
import { evaluateFields } from './evaluateFields';
import type { Fields } from './field';
import { FieldGrid } from './FieldGrid';
import { PendingResultCard } from './PendingResultCard';
import { resolveOutcome } from './resolveOutcome';
import { ResultBar } from './ResultBar';
import { ToolLinks } from './ToolLinks';
import { useFieldFocus } from './useFieldFocus';
import { useFieldTexts } from './useFieldTexts';
import { useResultVisibility } from './useResultVisibility';

const TWO_PANE_MIN_WIDTH = 720;

interface CalculatorScreenProps<
  FieldSet extends Fields,
> extends ToolScreenProps {
  definition: CalculatorDefinition<FieldSet>;
}

export function CalculatorScreen<FieldSet extends Fields>({
  tool,
  params,
  definition,
}: CalculatorScreenProps<FieldSet>): ReactElement {
  const hasTwoPanes = useWindowLayout().width >= TWO_PANE_MIN_WIDTH;
  const isKeyboardVisible = useIsKeyboardVisible();
  const { texts, updateTexts, clearTexts } = useFieldTexts(
    definition.fields,
    params,
  );
  const evaluation = evaluateFields(definition.fields, texts);
  const focus = useFieldFocus(definition.fields);
  const outcome = resolveOutcome(definition, evaluation);
  const { result, pending } = outcome;
  const method =
    definition.selectMethod?.(evaluation.partialValues) ?? definition.method;
  const form = { texts, updateTexts, partialValues: evaluation.partialValues };
  const visibility = useResultVisibility();
  // The form is above the result in one pane, and can run on below it in two.
  const isResultHidden =
    visibility.position === (hasTwoPanes ? 'above' : 'below');
  const isTyping = focus.focusedName !== null && isKeyboardVisible;
  const paneStyle = [styles.pane, hasTwoPanes && styles.sidePane];

  return (
    <Screen avoidsKeyboard>
      <ToolHeader tool={tool} />
      <ScrollColumn
        width={hasTwoPanes ? 'grid' : 'form'}
        style={hasTwoPanes && styles.twoPanes}
        scrollRef={visibility.scrollRef}
        onViewportChange={visibility.handleViewportChange}
      >
        <View style={paneStyle}>
          {definition.renderHeader?.(form)}
          <FieldGrid
            fields={evaluation.visibleFields}
            texts={texts}
            onChangeTexts={updateTexts}
            focus={focus}
          />
        </View>
        <View style={paneStyle} onLayout={visibility.handleResultLayout}>
          {definition.renderProgress?.(form)}
          {result ? (
            <ResultView
              summary={result.summary}
              method={method}
              diagram={result.diagram}
            />
          ) : (
            <PendingResultCard {...pending} />
          )}
          {result?.links && result.links.length > 0 && (
            <ToolLinks links={result.links} />
          )}
          <MethodRow method={method} />
          {definition.renderReference?.(form)}
        </View>
      </ScrollColumn>
      {!isTyping && result && isResultHidden && (
        <ResultBar outcome={outcome}>
          <Button
            variant="text"
            label="View"
            onPress={visibility.scrollToResult}
          />
        </ResultBar>
      )}
      {isTyping ? (
        <ResultBar outcome={outcome}>
          {focus.hasNextField && (
            <Button
              variant="text"
              label="Next"
              onPress={focus.focusNextField}
            />
          )}
          <Button variant="text" label="Done" onPress={Keyboard.dismiss} />
        </ResultBar>
      ) : (
        <FooterColumn>
          <SaveResultButtons
            draft={
              result
                ? {
                    toolId: tool.id,
                    inputs: evaluation.inputs,
                    outputs: result.summary,
                    method,
                  }
                : null
            }
            secondary={{ label: 'Clear', onPress: clearTexts }}
          />
        </FooterColumn>
      )}
    </Screen>
  );
}

/** The default export of a calculator's module. */
export function createCalculatorScreen<FieldSet extends Fields>(
  definition: CalculatorDefinition<FieldSet>,
): ComponentType<ToolScreenProps> {
  return function DefinedCalculatorScreen(props) {
    return <CalculatorScreen {...props} definition={definition} />;
  };
}

const styles = StyleSheet.create({
  twoPanes: { flexDirection: 'row', gap: spacing.xl, padding: spacing.lg },
  pane: { gap: spacing.md },
  sidePane: { flex: 1 },
});
