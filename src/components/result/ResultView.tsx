import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { MethodSource, ResultSummary } from '../../types/result';
import { Banner } from '../ui/Banner';
import { BulletList } from '../ui/BulletList';
import { DataTableView } from '../ui/DataTableView';
import { DrawingView } from './DrawingView';
import { ResultCard } from './ResultCard';

interface ResultViewProps {
  summary: ResultSummary;
  method: MethodSource;
  /** A picture under the card, which is not saved with the result. */
  diagram?: ReactNode;
}

/** A whole result, the same when it is new and when it is opened from Saved. */
export function ResultView({
  summary,
  method,
  diagram,
}: ResultViewProps): ReactElement {
  const {
    alert,
    warnings = [],
    notes = [],
    tables = [],
    drawings = [],
  } = summary;
  return (
    <View style={styles.result}>
      {alert && <Banner kind="error" title={alert} />}
      <ResultCard summary={summary} verification={method.verification} />
      {warnings.map(warning => (
        <Banner key={warning} kind="warning" message={warning} />
      ))}
      {diagram}
      {drawings.map((drawing, index) => (
        <DrawingView key={index} drawing={drawing} />
      ))}
      {tables.map((table, index) => (
        <DataTableView key={index} table={table} />
      ))}
      {notes.length > 0 && <BulletList items={notes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
});
