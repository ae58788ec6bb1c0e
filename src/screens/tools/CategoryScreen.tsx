import type { ReactElement } from 'react';

import { ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { CATEGORIES } from '../../core/catalog';
import { requireDefined } from '../../core/requireDefined';
import { useTools } from '../../hooks/useTools';
import type { RootScreenProps } from '../../types/routes';
import { ToolList } from './ToolList';

export function CategoryScreen({
  route,
}: RootScreenProps<'Category'>): ReactElement {
  const { categoryId } = route.params;
  const category = requireDefined(
    CATEGORIES.find(({ id }) => id === categoryId),
    `category ${categoryId}`,
  );
  const tools = useTools().filter(tool => tool.category === categoryId);
  return (
    <Screen>
      <ScreenHeader title={category.title} />
      <ScrollColumn width="grid">
        <Section title={category.description}>
          <ToolList tools={tools} />
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
