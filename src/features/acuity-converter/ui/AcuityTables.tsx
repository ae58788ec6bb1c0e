import { memo, type ReactElement } from 'react';

import { DataTableView } from '../../../components/ui/DataTableView';
import { createAcuityTables } from '../core/acuityConversion';

interface AcuityTablesProps {
  readingDistanceCm: number;
  /** −1 for none. */
  highlightedLineIndex: number;
}

/** Memoized, because most keystrokes change none of its cells. */
export const AcuityTables = memo(function AcuityTablesView({
  readingDistanceCm,
  highlightedLineIndex,
}: AcuityTablesProps): ReactElement {
  return (
    <>
      {createAcuityTables(readingDistanceCm, highlightedLineIndex).map(
        (table, index) => (
          <DataTableView key={index} table={table} />
        ),
      )}
    </>
  );
});
