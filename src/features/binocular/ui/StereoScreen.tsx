import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { useSmallestFieldSize } from '../../../components/stimulus/useSmallestFieldSize';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import { WorkingDistanceMessage } from '../../../components/stimulus/WorkingDistanceMessage';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import type { Size } from '../../../core/math';
import { createRandom, createSeed, pickRandomItem } from '../../../core/random';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useTestDistance } from '../../../hooks/useTestDistance';
import type { DistanceRange } from '../../../types/distance';
import { DIRECTIONS, type Direction } from '../core/direction';
import { listGlassesConditions } from '../core/glassesProfile';
import { STEREO_METHOD } from '../core/methods';
import {
  createDemonstrationLevel,
  fitStereoPanel,
  formatArcsec,
  listStereoLevels,
} from '../core/stereoLevels';
import {
  DEMONSTRATION_INDEX,
  formatTally,
  getTally,
  hasDecidedLevel,
  INITIAL_RUN,
  recordAnswer,
  selectLevel,
  summarizeStereoRun,
  type StereoRun,
} from '../core/stereoRun';
import { DirectionPad } from './DirectionPad';
import { GlassesTestFrame } from './GlassesTestFrame';
import { requireGlasses, type GlassesTestProps } from './requireGlasses';
import { Stereogram } from './Stereogram';
import { useKeyedState } from './useKeyedState';

const DEFAULT_DISTANCE_MM = 400;
const DISTANCE_RANGE: DistanceRange = { minMm: 300, maxMm: 1000 };

const POSITION_LABELS: Record<Direction, string> = {
  left: 'Left',
  up: 'Top',
  down: 'Bottom',
  right: 'Right',
};

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'chatbubble-outline',
    title: 'Ask where the disc floats',
    subtitle:
      'It is at the top, bottom, left or right. Hold the screen square to the face, and allow a few seconds.',
  },
  {
    icon: 'move-outline',
    title: 'Tap the arrow for their answer',
    subtitle: 'The demonstration is not scored. “Not seen” counts as an error.',
  },
  {
    icon: 'trending-down-outline',
    title: 'The levels follow by themselves',
    subtitle:
      'Three correct pass a level and two errors fail it. Tap a level to jump to it.',
  },
];

function StereoScreen({ tool, glasses }: GlassesTestProps): ReactElement {
  const scale = useDisplayScale();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DISTANCE_MM,
    DISTANCE_RANGE,
  );
  const { distanceMm } = distance;
  const conditions = useTestConditions(distance);
  const [fieldSize, reportFieldSize] = useSmallestFieldSize();
  // The levels depend on the distance and the calibration, so a change to either starts a new run.
  const [run, setRun] = useKeyedState(
    `${distanceMm}:${scale.pxPerMm}`,
    INITIAL_RUN,
  );
  const [savedRun, setSavedRun] = useState<StereoRun | null>(null);
  const [seed, setSeed] = useState(createSeed);
  const [showsAnswer, setShowsAnswer] = useState(false);

  const levels = listStereoLevels(distanceMm, scale);
  const level =
    levels[run.levelIndex] ?? createDemonstrationLevel(distanceMm, scale);
  const panel = fieldSize && fitStereoPanel(distanceMm, fieldSize, scale);
  const discPosition = pickRandomItem(DIRECTIONS, createRandom(seed));
  const hasFinding = hasDecidedLevel(run);

  function startTrial(newRun: StereoRun): void {
    setRun(newRun);
    setSeed(createSeed());
  }

  function submitAnswer(position: Direction | null): void {
    startTrial(recordAnswer(run, position === discPosition, levels.length));
  }

  function renderField(size: Size): ReactElement | null {
    if (!fieldSize) {
      return null;
    }
    return panel ? (
      <Stereogram
        {...size}
        {...panel}
        pixelRatio={scale.pixelRatio}
        glasses={glasses}
        disparityPx={level.disparityPx}
        discPosition={discPosition}
        seed={seed}
      />
    ) : (
      <WorkingDistanceMessage
        title="Too large at this distance"
        distance={distance}
        isDrawableAt={candidateMm =>
          fitStereoPanel(candidateMm, fieldSize, scale) !== null
        }
      />
    );
  }

  return (
    <>
      {run.isFinished ? (
        <TestResultScreen
          tool={tool}
          result={{
            inputs: [...conditions, ...listGlassesConditions(glasses)],
            outputs: summarizeStereoRun(run, levels),
            method: STEREO_METHOD,
          }}
          secondaryAction={{
            label: 'Test again',
            onPress: () => startTrial(INITIAL_RUN),
          }}
          onSaved={() => setSavedRun(run)}
        />
      ) : (
        <GlassesTestFrame
          tool={tool}
          method={STEREO_METHOD}
          glasses={glasses}
          instructions={INSTRUCTIONS}
          distance={distance}
          distanceHint="Changing the distance starts the test again"
          readings={[
            { label: 'Disparity', value: formatArcsec(level) },
            { label: 'Offset', value: `${level.disparityPx} px` },
            showsAnswer
              ? { label: 'Disc', value: POSITION_LABELS[discPosition] }
              : { label: 'Correct', value: formatTally(getTally(run)) },
          ]}
          controls={
            <>
              <View style={styles.levels}>
                <ChipGroup
                  label="Level"
                  options={[
                    { value: DEMONSTRATION_INDEX, label: 'Demo' },
                    ...levels.map((option, index) => ({
                      value: index,
                      label: formatArcsec(option),
                    })),
                  ]}
                  value={run.levelIndex}
                  onChange={levelIndex =>
                    startTrial(selectLevel(run, levelIndex))
                  }
                  isScrollable
                />
              </View>
              <DirectionPad
                getLabel={direction =>
                  `Answer ${POSITION_LABELS[direction].toLowerCase()}`
                }
                onPress={submitAnswer}
                extraAction={{
                  label: 'Not seen',
                  onPress: () => submitAnswer(null),
                }}
                isDisabled={!panel}
              />
            </>
          }
          actions={[
            {
              icon: 'eye-outline',
              label: 'Answer',
              isActive: showsAnswer,
              onPress: () => setShowsAnswer(!showsAnswer),
            },
            {
              icon: 'checkmark-done-outline',
              label: 'Finish',
              isDisabled: !hasFinding,
              onPress: () => setRun({ ...run, isFinished: true }),
            },
          ]}
          onFieldSizeChange={reportFieldSize}
          renderStimulus={renderField}
        />
      )}
      <LeaveGuard
        isEnabled={hasFinding && run !== savedRun}
        message="The answers from this test will be lost."
      />
    </>
  );
}

export default requireGlasses(StereoScreen, STEREO_METHOD);

const styles = StyleSheet.create({
  levels: { alignSelf: 'center', maxWidth: '100%' },
});
