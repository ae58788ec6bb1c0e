import type { ReactElement } from 'react';
import { z } from 'zod';

import { listOptions } from '../../../components/ui/option';
import { SegmentedField } from '../../../components/ui/SegmentedField';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { TargetSize, TargetSpeed } from '../core/targetPath';

const targetSettingsSchema = z.object({
  characterId: z.string(),
  size: z.enum(['small', 'medium', 'large']),
  speed: z.enum(['slow', 'medium', 'fast']),
  pathId: z.enum(['still', 'horizontal', 'gaze']),
});

export type TargetSettings = z.infer<typeof targetSettingsSchema>;

export const TARGET_SETTINGS: Preference<TargetSettings> = {
  key: 'fixationTarget',
  schema: targetSettingsSchema,
  defaultValue: {
    characterId: 'chick',
    size: 'large',
    speed: 'medium',
    pathId: 'still',
  },
};

export const SIZE_LABELS: Record<TargetSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const SPEED_LABELS: Record<TargetSpeed, string> = {
  slow: 'Slow',
  medium: 'Normal',
  fast: 'Fast',
};

interface TargetSettingsFormProps {
  settings: TargetSettings;
  onChange: (changes: Partial<TargetSettings>) => void;
}

export function TargetSettingsForm({
  settings,
  onChange,
}: TargetSettingsFormProps): ReactElement {
  return (
    <>
      <SegmentedField
        label="Size"
        options={listOptions(SIZE_LABELS)}
        value={settings.size}
        onChange={size => onChange({ size })}
      />
      <SegmentedField
        label="Speed"
        options={listOptions(SPEED_LABELS)}
        value={settings.speed}
        onChange={speed => onChange({ speed })}
      />
    </>
  );
}
