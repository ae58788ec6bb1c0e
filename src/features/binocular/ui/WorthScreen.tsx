import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { z } from 'zod';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { ControlCaption } from '../../../components/stimulus/ControlCaption';
import { useSmallestFieldSize } from '../../../components/stimulus/useSmallestFieldSize';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { listOptions } from '../../../components/ui/option';
import { OptionCards } from '../../../components/ui/OptionCards';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { CHART_DISTANCE_RANGE } from '../../../core/distance';
import { formatCompact } from '../../../core/formatNumber';
import type { Size } from '../../../core/math';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { usePreference } from '../../../hooks/usePreference';
import { useTestDistance } from '../../../hooks/useTestDistance';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { LabeledValue } from '../../../types/result';
import { WHITE_DOT_COLOR } from '../core/glassesColors';
import { listGlassesConditions } from '../core/glassesProfile';
import { WORTH_METHOD } from '../core/methods';
import {
  createWorthDotsPath,
  fitWorthPattern,
  getWorthMode,
  interpretWorthResponse,
  STANDARD_ANGLES_DEG,
  WORTH_RESPONSES,
  type WorthMode,
  type WorthResponse,
} from '../core/worth';
import { GlassesTestFrame } from './GlassesTestFrame';
import { requireGlasses, type GlassesTestProps } from './requireGlasses';
import { WorthResponsePicture } from './WorthResponsePicture';

const MODE_LABELS: Record<WorthMode, string> = {
  near: 'Near',
  distance: 'Distance',
};

/** The distance to restore when each mode is chosen. */
const MODE_DISTANCES_MM: Preference<Record<WorthMode, number>> = {
  key: 'worthModeDistancesMm',
  schema: z.object({
    near: z.number().positive(),
    distance: z.number().positive(),
  }),
  defaultValue: { near: 330, distance: 3000 },
};

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'chatbubble-outline',
    title: 'Ask what they see',
    subtitle: 'How many dots, which colours, and where? Both eyes stay open.',
  },
  {
    icon: 'create-outline',
    title: 'Record the answer',
    subtitle: 'Tap Record and choose the matching picture.',
  },
  {
    icon: 'resize-outline',
    title: 'Test near and at distance',
    subtitle:
      'A small central scotoma may show only with the distance pattern.',
  },
];

const RESPONSE_OPTIONS = WORTH_RESPONSES.map((response, index) => ({
  value: index,
  label: response.label,
  picture: <WorthResponsePicture response={response} />,
}));

function WorthScreen({ tool, glasses }: GlassesTestProps): ReactElement {
  const scale = useDisplayScale();
  const { hasLargeText } = useWindowLayout();
  const distance = useTestDistance(
    tool.id,
    MODE_DISTANCES_MM.defaultValue.near,
    CHART_DISTANCE_RANGE,
  );
  const conditions = useTestConditions(distance);
  const [modeDistancesMm, setModeDistancesMm] =
    usePreference(MODE_DISTANCES_MM);
  const [fieldSize, reportFieldSize] = useSmallestFieldSize();
  const [isRecording, setIsRecording] = useState(false);
  const [response, setResponse] = useState<WorthResponse>();

  const mode = getWorthMode(distance.distanceMm);
  const pattern =
    fieldSize && fitWorthPattern(distance.distanceMm, fieldSize, scale);
  const patternReadings: LabeledValue[] = pattern
    ? [
        {
          label: 'Pattern angle',
          value: `${formatCompact(pattern.angleDeg, 2)}°`,
        },
        {
          label: 'Pattern size',
          value: `${formatCompact(pattern.sizeMm, 1)} mm`,
        },
      ]
    : [];

  function selectMode(newMode: WorthMode): void {
    if (newMode !== mode) {
      setModeDistancesMm({ ...modeDistancesMm, [mode]: distance.distanceMm });
      distance.setDistanceMm(modeDistancesMm[newMode]);
    }
  }

  function renderDots({ width, height }: Size): ReactElement | null {
    const center = { x: width / 2, y: height / 2 };
    return (
      pattern && (
        <Svg width={width} height={height}>
          <Path
            d={createWorthDotsPath(['up'], center, pattern.sizeDp)}
            fill={glasses.redHex}
          />
          <Path
            d={createWorthDotsPath(['left', 'right'], center, pattern.sizeDp)}
            fill={glasses.greenHex}
          />
          <Path
            d={createWorthDotsPath(['down'], center, pattern.sizeDp)}
            fill={WHITE_DOT_COLOR}
          />
        </Svg>
      )
    );
  }

  if (response) {
    const testAgain = (): void => setResponse(undefined);
    return (
      <TestResultScreen
        tool={tool}
        result={{
          inputs: [
            { label: 'Patient sees', value: response.label },
            ...patternReadings,
            ...conditions,
            ...listGlassesConditions(glasses),
          ],
          outputs: {
            title: `Worth 4 Dot · ${MODE_LABELS[mode]}`,
            ...interpretWorthResponse(response, glasses.redLensEye),
          },
          method: WORTH_METHOD,
        }}
        diagram={<WorthResponsePicture response={response} maxWidth={150} />}
        secondaryAction={{ label: 'Test again', onPress: testAgain }}
        onBack={testAgain}
      />
    );
  }

  return (
    <>
      <GlassesTestFrame
        tool={tool}
        method={WORTH_METHOD}
        glasses={glasses}
        instructions={INSTRUCTIONS}
        distance={distance}
        readings={patternReadings}
        controls={
          <View style={styles.controls}>
            <ControlCaption>
              {`${pattern?.isReduced ? 'Smaller than the' : 'The'} standard ${STANDARD_ANGLES_DEG[mode]}° ${mode} pattern`}
            </ControlCaption>
            <ChipGroup
              label="Pattern"
              options={listOptions(MODE_LABELS)}
              value={mode}
              onChange={selectMode}
            />
          </View>
        }
        actions={[
          {
            icon: 'create-outline',
            label: 'Record',
            onPress: () => setIsRecording(true),
          },
        ]}
        onFieldSizeChange={reportFieldSize}
        renderStimulus={renderDots}
      />
      <Sheet
        title="What does the patient see?"
        isOpen={isRecording}
        onClose={() => setIsRecording(false)}
      >
        <Typography variant="caption" color="secondary">
          Drawn as the patient sees it, with the red lens over the{' '}
          {glasses.redLensEye} eye.
        </Typography>
        <OptionCards
          label="Patient sees"
          options={RESPONSE_OPTIONS}
          value={null}
          columnCount={hasLargeText ? 2 : 3}
          onChange={index => {
            setIsRecording(false);
            setResponse(WORTH_RESPONSES[index]);
          }}
        />
      </Sheet>
    </>
  );
}

export default requireGlasses(WorthScreen, WORTH_METHOD);

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
});
