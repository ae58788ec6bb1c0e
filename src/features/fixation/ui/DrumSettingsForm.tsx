import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '../../../components/ui/Banner';
import { FormField } from '../../../components/ui/FormField';
import { Slider } from '../../../components/ui/Slider';
import type { Preference } from '../../../store/preferenceDefinitions';
import {
  formatSpeed,
  formatStripeWidth,
  SPEED_RANGE_DEG_PER_S,
  STRIPE_WIDTH_RANGE_DEG,
  type DrumProblem,
  type DrumSettings,
} from '../core/drum';

export const DRUM_SETTINGS: Preference<DrumSettings> = {
  key: 'oknDrum',
  schema: z.object({
    stripeWidthDeg: z
      .number()
      .min(STRIPE_WIDTH_RANGE_DEG.min)
      .max(STRIPE_WIDTH_RANGE_DEG.max),
    speedDegPerS: z
      .number()
      .min(SPEED_RANGE_DEG_PER_S.min)
      .max(SPEED_RANGE_DEG_PER_S.max),
    direction: z.enum(['left', 'right', 'up', 'down']),
  }),
  defaultValue: { stripeWidthDeg: 1.5, speedDegPerS: 20, direction: 'right' },
};

interface DrumSettingsFormProps {
  settings: DrumSettings;
  problem: DrumProblem | null;
  onChange: (changes: Partial<DrumSettings>) => void;
}

export function DrumSettingsForm({
  settings,
  problem,
  onChange,
}: DrumSettingsFormProps): ReactElement {
  const widthText = formatStripeWidth(settings.stripeWidthDeg);
  const speedText = formatSpeed(settings.speedDegPerS);
  return (
    <>
      {problem && <Banner kind="warning" {...problem} />}
      <FormField label={`Stripe width: ${widthText}`}>
        <Slider
          label="stripe width"
          {...STRIPE_WIDTH_RANGE_DEG}
          value={settings.stripeWidthDeg}
          valueText={widthText}
          onChange={stripeWidthDeg => onChange({ stripeWidthDeg })}
          hasStepButtons
        />
      </FormField>
      <FormField label={`Speed: ${speedText}`}>
        <Slider
          label="speed"
          {...SPEED_RANGE_DEG_PER_S}
          value={settings.speedDegPerS}
          valueText={speedText}
          onChange={speedDegPerS => onChange({ speedDegPerS })}
          hasStepButtons
        />
      </FormField>
    </>
  );
}
