import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/ui/FormField';
import { Slider } from '../../../components/ui/Slider';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../theme';
import {
  MIN_BRIGHTNESS_PERCENT,
  type ColorSettings,
  type GlassesColors,
  type LensColor,
} from '../core/glassesColors';
import { CalibrationTarget } from './CalibrationTarget';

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

interface LensStepProps {
  target: LensColor;
  colors: GlassesColors;
  settings: ColorSettings;
  onChange: (settings: ColorSettings) => void;
}

/** One target and the sliders that make it vanish through the opposite lens. */
export function LensStep({
  target,
  colors,
  settings,
  onChange,
}: LensStepProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.step, isShort && styles.shortStep]}>
      <View style={isShort && styles.pane}>
        <CalibrationTarget colors={colors} targets={[target]} />
      </View>
      <View style={[styles.sliders, isShort && styles.pane]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm },
  shortStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  pane: { flex: 1 },
  sliders: { gap: spacing.sm },
});
