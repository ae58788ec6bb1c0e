import type { ComponentType, ReactElement } from 'react';

import {
  TestIntroScreen,
  type Instruction,
} from '../../../components/tool/TestIntroScreen';
import { Typography } from '../../../components/ui/Typography';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useStoreSelector } from '../../../store/store';
import type { GlassesProfile } from '../../../types/records';
import type { MethodSource } from '../../../types/result';
import type { ToolDefinition, ToolScreenProps } from '../../../types/tool';
import { GlassesPicture } from './GlassesPicture';

export interface GlassesTestProps {
  tool: ToolDefinition;
  glasses: GlassesProfile;
}

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'glasses-outline',
    title: 'Put on the clinic’s glasses',
    subtitle: 'Dim the room, and turn off any night-time colour filter.',
  },
  {
    icon: 'color-filter-outline',
    title: 'Match one lens at a time',
    subtitle: 'Adjust each colour until the opposite lens hides it.',
  },
  {
    icon: 'return-down-back-outline',
    title: 'Come straight back',
    subtitle: 'You calibrate each pair once.',
  },
];

/** Shows `Test` with the default glasses, or a prompt to calibrate while there are none. */
export function requireGlasses(
  Test: ComponentType<GlassesTestProps>,
  method: MethodSource,
): ComponentType<ToolScreenProps> {
  return function GlassesGate({ tool }): ReactElement {
    const navigation = useRootNavigation();
    const glasses = useStoreSelector(state =>
      state.glassesProfiles.find(profile => profile.isDefault),
    );
    if (glasses) {
      return <Test tool={tool} glasses={glasses} />;
    }
    return (
      <TestIntroScreen
        tool={tool}
        method={method}
        picture={<GlassesPicture redLensEye="right" maxWidth={200} />}
        instructions={INSTRUCTIONS}
        start={{
          label: 'Calibrate glasses',
          onPress: () => navigation.navigate('GlassesCalibration'),
        }}
      >
        <Typography variant="subtitle" role="heading" align="center">
          Calibrate red/green glasses
        </Typography>
        <Typography color="secondary" align="center">
          If a colour leaks through the wrong lens, both eyes see it and the
          result can mislead.
        </Typography>
      </TestIntroScreen>
    );
  };
}
