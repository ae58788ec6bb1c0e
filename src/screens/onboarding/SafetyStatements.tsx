import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';

export function SafetyStatements(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="medkit-outline"
        title="Supports your judgement"
        subtitle="It does not diagnose, treat or replace an examination."
      />
      <ListRow
        icon="person-outline"
        title="You stay responsible"
        subtitle="Check every result before you act on it."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Stays on this device"
        subtitle="No account, no network, no patient names."
      />
    </RowGroup>
  );
}
