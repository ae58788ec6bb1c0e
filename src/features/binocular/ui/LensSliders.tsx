import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/ui/FormField';
import { Slider } from '../../../components/ui/Slider';
import { spacing } from '../../../theme';
import {
  MIN_BRIGHTNESS_PERCENT,
  type ColorSettings,
  type LensColor,
} from '../core/glassesColors';

interface SliderDefinition {
  setting: keyof ColorSettings;
  label: string;
  min: number;
}

const SLIDERS: Record<LensColor, readonly SliderDefinition[]> = {
  red: [
    { setting: 'redHue', label: 'Hue', min: 0 },
    {
      setting: 'redBrightness',
      label: 'Brightness',
      min: MIN_BRIGHTNESS_PERCENT,
    },
  ],
  green: [
    { setting: 'greenHue', label: 'Hue', min: 0 },
    {
      setting: 'greenBrightness',
      label: 'Brightness',
      min: MIN_BRIGHTNESS_PERCENT,
    },
    { setting: 'greenBlue', label: 'Blue tint', min: 0 },
  ],
};

interface LensSlidersProps {
  target: LensColor;
  settings: ColorSettings;
  onChange: (settings: ColorSettings) => void;
}

/** The sliders that make `target` vanish through the opposite lens. */
export function LensSliders({
  target,
  settings,
  onChange,
}: LensSlidersProps): ReactElement {
  return (
    <View style={styles.sliders}>
      {SLIDERS[target].map(({ setting, label, min }) => (
        <FormField key={setting} label={`${label} · ${settings[setting]}%`}>
          <Slider
            label={label}
            value={settings[setting]}
            valueText={`${settings[setting]}%`}
            min={min}
            max={100}
            step={1}
            hasStepButtons
            onChange={value => onChange({ ...settings, [setting]: value })}
          />
        </FormField>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { gap: spacing.sm },
});
