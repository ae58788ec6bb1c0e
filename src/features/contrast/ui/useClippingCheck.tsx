import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import type { ChartViewProps } from '../../../components/chart/chartViewProps';
import { ListRow } from '../../../components/ui/ListRow';
import { Pill } from '../../../components/ui/Pill';
import { RowGroup } from '../../../components/ui/RowGroup';
import { usePreference } from '../../../hooks/usePreference';
import type { Preference } from '../../../store/preferenceDefinitions';
import { ClippingCheckSheet } from './ClippingCheckSheet';

const statusSchema = z.enum(['notDone', 'passed', 'failed']);

type CheckStatus = z.infer<typeof statusSchema>;

/** A property of the screen, so both contrast charts share it. */
const CHECK_STATUS: Preference<CheckStatus> = {
  key: 'contrast:clippingCheck',
  schema: statusSchema,
  defaultValue: 'notDone',
};

const STATUS_TEXTS = {
  notDone: { label: 'Not done', pill: 'Check screen', warnings: [] },
  passed: { label: 'Passed', pill: null, warnings: [] },
  failed: {
    label: 'Failed',
    pill: 'Screen clips',
    warnings: [
      'This screen failed the pale grey check, so the result may be worse than the patient’s vision.',
    ],
  },
} as const;

interface ClippingCheck extends Required<
  Pick<ChartViewProps, 'pills' | 'conditions' | 'warnings'>
> {
  settingsRow: ReactElement;
  /** Render beside the chart, which keeps the brightness at its maximum. */
  sheet: ReactElement;
}

/** The check that the screen does not clip near white, and its effect on a chart. */
export function useClippingCheck(): ClippingCheck {
  const [status, setStatus] = usePreference(CHECK_STATUS);
  const [isOpen, setIsOpen] = useState(false);
  const { label, pill, warnings } = STATUS_TEXTS[status];
  const openSheet = (): void => setIsOpen(true);
  return {
    pills: pill && (
      <Pill kind="warning" icon="contrast" label={pill} onPress={openSheet} />
    ),
    conditions: [{ label: 'Pale grey check', value: label }],
    warnings,
    settingsRow: (
      <RowGroup>
        <ListRow
          icon="contrast"
          title="Pale grey check"
          subtitle={label}
          onPress={openSheet}
        />
      </RowGroup>
    ),
    sheet: (
      <ClippingCheckSheet
        isOpen={isOpen}
        onAnswer={hasPassed => setStatus(hasPassed ? 'passed' : 'failed')}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
