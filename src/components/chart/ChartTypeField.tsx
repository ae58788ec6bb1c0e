import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTools } from '../../hooks/useTools';
import type { ToolDefinition } from '../../types/tool';
import { ChipGroup } from '../ui/ChipGroup';
import { FormField } from '../ui/FormField';

/** Switches to another chart of the same category. */
export function ChartTypeField({
  tool,
}: {
  tool: ToolDefinition;
}): ReactElement {
  const navigation = useRootNavigation();
  const options = useTools()
    .filter(
      ({ kind, category }) => kind === 'chart' && category === tool.category,
    )
    .map(({ id, title }) => ({ value: id, label: title }));
  return (
    <FormField label="Chart type">
      <ChipGroup
        label="Chart type"
        options={options}
        value={tool.id}
        onChange={toolId => navigation.replace('Tool', { toolId })}
      />
    </FormField>
  );
}
