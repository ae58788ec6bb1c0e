import type { ReactElement } from 'react';

import { ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SUBSPECIALTY_LABELS } from '../../core/catalog';
import { ToolList } from '../tools/ToolList';
import { useForYouTools } from './useForYouTools';

export function ForYouScreen(): ReactElement {
  const { subspecialty, allTools } = useForYouTools();
  return (
    <Screen>
      <ScreenHeader title={`For you · ${SUBSPECIALTY_LABELS[subspecialty]}`} />
      <ScrollColumn width="grid">
        <ToolList tools={allTools} />
      </ScrollColumn>
    </Screen>
  );
}
