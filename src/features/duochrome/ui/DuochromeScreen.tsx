import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { z } from 'zod';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { ControlCaption } from '../../../components/stimulus/ControlCaption';
import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { useInstructionSheet } from '../../../components/stimulus/useInstructionSheet';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import { WorkingDistanceMessage } from '../../../components/stimulus/WorkingDistanceMessage';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { formatSnellen } from '../../../core/acuityNotation';
import { CHART_DISTANCE_RANGE } from '../../../core/distance';
import type { Size } from '../../../core/math';
import { createRandom, createSeed } from '../../../core/random';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import { useTestDistance } from '../../../hooks/useTestDistance';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { ToolScreenProps } from '../../../types/tool';
import {
  createLettersPath,
  DUOCHROME_COLORS,
  getChartStatus,
  LARGEST_LOG_MARS,
  listLineLogMars,
} from '../core/duochromeChart';
import { summarizeDuochrome } from '../core/duochromeResult';
import { DUOCHROME_METHOD } from '../core/methods';
import { ResponseSheet, type DuochromeFinding } from './ResponseSheet';

const DEFAULT_DISTANCE_MM = 3000;

const LARGEST_LOG_MAR: Preference<number> = {
  key: 'duochromeLargestLogMar',
  schema: z.number().refine(logMar => LARGEST_LOG_MARS.includes(logMar)),
  defaultValue: 0.3,
};

const STATUS_TITLES = {
  tooLarge: 'Too large at this distance',
  belowResolution: 'Below display resolution',
};

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'moon-outline',
    title: 'Dim the room',
    subtitle: 'Use the trial correction, with no red/green glasses.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Ask which letters are clearer',
    subtitle: 'Blacker and sharper, not which colour is brighter.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Step the sphere until they match',
    subtitle: 'Red clearer: −0.25 D. Green clearer: +0.25 D.',
  },
];

export default function DuochromeScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const scale = useDisplayScale();
  const unit = useDistanceUnit();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DISTANCE_MM,
    CHART_DISTANCE_RANGE,
  );
  const conditions = useTestConditions(distance);
  const [largestLogMar, setLargestLogMar] = usePreference(LARGEST_LOG_MAR);
  const [guideAction, guideSheet] = useInstructionSheet(INSTRUCTIONS);
  const [fieldSize, setFieldSize] = useState<Size | null>(null);
  const [seed, setSeed] = useState(createSeed);
  const [isRecording, setIsRecording] = useState(false);
  const [finding, setFinding] = useState<DuochromeFinding | null>(null);

  const lineLabels = listLineLogMars(largestLogMar).map(logMar =>
    formatSnellen(logMar, unit),
  );

  const geometry = fieldSize && {
    largestLogMar,
    distanceMm: distance.distanceMm,
    fieldSize,
    scale,
  };
  const status = geometry ? getChartStatus(geometry) : 'tooLarge';

  function renderChart(): ReactElement | null {
    if (!geometry) {
      return null;
    }
    if (status !== 'drawable') {
      return (
        <WorkingDistanceMessage
          title={STATUS_TITLES[status]}
          distance={distance}
          isDrawableAt={distanceMm =>
            getChartStatus({ ...geometry, distanceMm }) === 'drawable'
          }
        />
      );
    }
    const { width, height } = geometry.fieldSize;
    return (
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={DUOCHROME_COLORS.red} />
        <Rect
          x={width / 2}
          width={width / 2}
          height={height}
          fill={DUOCHROME_COLORS.green}
        />
        <Path
          d={createLettersPath(geometry, createRandom(seed))}
          fill={DUOCHROME_COLORS.ink}
          fillRule="evenodd"
        />
      </Svg>
    );
  }

  if (finding) {
    const testAgain = (): void => setFinding(null);
    return (
      <TestResultScreen
        tool={tool}
        result={{
          inputs: [
            { label: 'Lines', value: lineLabels.join(', ') },
            ...conditions,
          ],
          outputs: summarizeDuochrome(
            finding.response,
            finding.eye,
            distance.distanceMm,
          ),
          method: DUOCHROME_METHOD,
        }}
        secondaryAction={{ label: 'Test again', onPress: testAgain }}
        onBack={testAgain}
      />
    );
  }

  return (
    <>
      <StimulusFrame
        tool={tool}
        method={DUOCHROME_METHOD}
        backgroundColor={DUOCHROME_COLORS.surround}
        isDark
        distance={distance}
        controls={
          <View style={styles.controls}>
            <ControlCaption>{`Lines ${lineLabels.join(', ')}`}</ControlCaption>
            <ChipGroup
              label="Largest line"
              options={LARGEST_LOG_MARS.map(value => ({
                value,
                label: formatSnellen(value, unit),
              }))}
              value={largestLogMar}
              onChange={setLargestLogMar}
            />
          </View>
        }
        actions={[
          guideAction,
          {
            icon: 'shuffle-outline',
            label: 'Shuffle',
            onPress: () => setSeed(createSeed()),
          },
          {
            icon: 'create-outline',
            label: 'Record',
            isDisabled: status !== 'drawable',
            onPress: () => setIsRecording(true),
          },
        ]}
        onFieldSizeChange={setFieldSize}
        renderStimulus={renderChart}
      />
      {guideSheet}
      {isRecording && (
        <ResponseSheet
          onClose={() => setIsRecording(false)}
          onSubmit={newFinding => {
            setIsRecording(false);
            setFinding(newFinding);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
});
