import { useState, type ReactElement } from 'react';

import type { Instruction } from '../tool/TestIntroScreen';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import type { BarAction } from './ActionBar';

/** For a test that opens on its stimulus: the "Guide" action, and the sheet that it opens. */
export function useInstructionSheet(
  instructions: readonly Instruction[],
): [BarAction, ReactElement] {
  const [isOpen, setIsOpen] = useState(false);
  return [
    {
      icon: 'help-circle-outline',
      label: 'Guide',
      onPress: () => setIsOpen(true),
    },
    <Sheet title="How to test" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <RowGroup>
        {instructions.map(instruction => (
          <ListRow key={instruction.title} {...instruction} />
        ))}
      </RowGroup>
    </Sheet>,
  ];
}
