import { useState, type ReactElement } from 'react';

import { ToolLinks } from '../../../components/calculator/ToolLinks';
import { MethodRow } from '../../../components/result/MethodSheet';
import { ToolHeader } from '../../../components/tool/ToolHeader';
import { Banner } from '../../../components/ui/Banner';
import { BulletList } from '../../../components/ui/BulletList';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { ScrollColumn } from '../../../components/ui/Column';
import { DataTableView } from '../../../components/ui/DataTableView';
import { FormField } from '../../../components/ui/FormField';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Typography } from '../../../components/ui/Typography';
import { DISCLAIMER, UNCHECKED_SOURCE_NOTICE } from '../../../core/resultText';
import type { ToolScreenProps } from '../../../types/tool';
import { listGuidance } from '../core/glassesAssessment';
import {
  AGE_BANDS,
  createThresholdTable,
  findAgeBand,
} from '../core/glassesThresholds';
import { AAO_GLASSES_METHOD, LEAT_GLASSES_METHOD } from '../core/methods';

const AGE_OPTIONS = AGE_BANDS.map(({ minAgeMonths, label }) => ({
  value: minAgeMonths,
  label,
}));

const CALCULATOR_LINKS = [
  { toolId: 'pediatric-glasses', description: 'Check one child’s refraction' },
];

export default function GlassesGuideScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const [ageMonths, setAgeMonths] = useState(0);
  const band = findAgeBand(ageMonths);
  const isUnderFour = band.guideline === 'aao';
  const method = isUnderFour ? AAO_GLASSES_METHOD : LEAT_GLASSES_METHOD;
  const guidance = [
    ...(isUnderFour ? [] : ['With a squint, these thresholds do not apply.']),
    ...listGuidance(band, 'esotropia'),
    ...listGuidance(band, 'none'),
  ];

  return (
    <Screen>
      <ToolHeader tool={tool} />
      <ScrollColumn>
        <FormField label="Age">
          <ChipGroup
            label="Age"
            options={AGE_OPTIONS}
            value={ageMonths}
            onChange={setAgeMonths}
          />
        </FormField>
        <DataTableView
          table={createThresholdTable(
            `${band.label}: ${isUnderFour ? 'cycloplegic refraction' : 'without a squint'}`,
            [band],
          )}
        />
        <Banner
          kind="warning"
          title={UNCHECKED_SOURCE_NOTICE}
          message={method.name}
        />
        <Section title="How much is corrected">
          <BulletList items={guidance} />
        </Section>
        <ToolLinks links={CALCULATOR_LINKS} />
        <MethodRow method={method} />
        <Typography variant="caption" color="secondary" align="center">
          {DISCLAIMER}
        </Typography>
      </ScrollColumn>
    </Screen>
  );
}
