import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { groupByCategory } from '../../core/catalog';
import { formatCount } from '../../core/formatNumber';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTools } from '../../hooks/useTools';
import { ResponsiveRows } from './ResponsiveRows';

export function CategoryGrid({
  hasDescriptions,
}: {
  hasDescriptions?: boolean;
}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ResponsiveRows>
      {groupByCategory(useTools()).map(({ category, tools }) => (
        <ListRow
          key={category.id}
          icon={category.icon}
          title={category.title}
          subtitle={
            hasDescriptions
              ? category.description
              : formatCount(tools.length, 'tool')
          }
          onPress={() =>
            navigation.navigate('Category', { categoryId: category.id })
          }
        />
      ))}
    </ResponsiveRows>
  );
}
