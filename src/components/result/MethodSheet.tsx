import { useState, type ReactElement } from 'react';

import type { MethodSource } from '../../types/result';
import { ListRow } from '../ui/ListRow';
import { memoizeByValue } from '../ui/memoizeByValue';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { MethodDetails } from './MethodDetails';

export const METHOD_TITLE = 'Method and source';

interface MethodSheetProps {
  method: MethodSource;
  isOpen: boolean;
  onClose: () => void;
}

export function MethodSheet({
  method,
  ...sheetProps
}: MethodSheetProps): ReactElement {
  return (
    <Sheet title={METHOD_TITLE} {...sheetProps}>
      <MethodDetails method={method} />
    </Sheet>
  );
}

/** A row that opens the method sheet. */
export const MethodRow = memoizeByValue(function MethodRowContent({
  method,
}: {
  method: MethodSource;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="book-outline"
          title={METHOD_TITLE}
          subtitle={method.name}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <MethodSheet
        method={method}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
