import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  StimulusFrame,
  type StimulusFrameProps,
} from '../../../components/stimulus/StimulusFrame';
import { useInstructionSheet } from '../../../components/stimulus/useInstructionSheet';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { Pill } from '../../../components/ui/Pill';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { GlassesProfile } from '../../../types/records';
import { SURROUND_COLOR } from '../core/glassesColors';

interface GlassesTestFrameProps extends Omit<
  StimulusFrameProps,
  'backgroundColor' | 'isDark' | 'pills'
> {
  glasses: GlassesProfile;
  /** Listed after the instruction on how to wear the glasses. */
  instructions: readonly Instruction[];
}

/** The stimulus frame of a red/green test: the calibrated background, the red-lens eye and the guide. */
export function GlassesTestFrame({
  glasses,
  instructions,
  actions = [],
  renderStimulus,
  ...frameProps
}: GlassesTestFrameProps): ReactElement {
  const navigation = useRootNavigation();
  const [guideAction, guideSheet] = useInstructionSheet([
    {
      icon: 'glasses-outline',
      title: `Red lens over the ${glasses.redLensEye} eye`,
      subtitle: `Use “${glasses.name}”, over the patient’s own correction.`,
    },
    ...instructions,
  ]);
  return (
    <>
      <StimulusFrame
        {...frameProps}
        backgroundColor={SURROUND_COLOR}
        isDark
        pills={
          <Pill
            icon="glasses-outline"
            label={`Red: ${glasses.redLensEye} eye`}
            onPress={() => navigation.navigate('GlassesProfiles')}
          />
        }
        actions={[guideAction, ...actions]}
        renderStimulus={fieldSize => (
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: glasses.backgroundHex },
            ]}
          >
            {renderStimulus(fieldSize)}
          </View>
        )}
      />
      {guideSheet}
    </>
  );
}
