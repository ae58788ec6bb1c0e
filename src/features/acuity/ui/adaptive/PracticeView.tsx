import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnavailableMessage } from '../../../../components/chart/UnavailableMessage';
import { Pill } from '../../../../components/ui/Pill';
import { Typography } from '../../../../components/ui/Typography';
import { clamp, type Size } from '../../../../core/math';
import type { OptotypeSet } from '../../../../core/optotypes/optotype';
import { createSeed } from '../../../../core/random';
import { useDisplayScale } from '../../../../hooks/useDisplayScale';
import type { TestDistance } from '../../../../hooks/useTestDistance';
import { spacing } from '../../../../theme';
import type { ToolDefinition } from '../../../../types/tool';
import {
  createTrialPage,
  findDrawableRange,
  pickTrialOptotype,
} from '../../core/adaptiveStimulus';
import type { SizeRange } from '../../core/adaptiveThreshold';
import { ResponseFrame, useIsTrialVisible } from './ResponseFrame';

const PRACTICE_LOGMAR = 0.8;
/** Leaves room for the hint under the optotype. */
const PRACTICE_MARGIN_LOGMAR = 0.25;

interface PracticeViewProps {
  tool: ToolDefinition;
  distance: TestDistance;
  optotypeSet: OptotypeSet;
  settingsForm: ReactNode;
  onStart: (range: SizeRange) => void;
}

/** Large optotypes that teach the task, while the distance can still be set. */
export function PracticeView({
  tool,
  distance,
  optotypeSet,
  settingsForm,
  onStart,
}: PracticeViewProps): ReactElement {
  const scale = useDisplayScale();
  const [fieldSize, setFieldSize] = useState<Size | null>(null);
  const [seed] = useState(createSeed);
  const [trialIndex, setTrialIndex] = useState(0);
  const isVisible = useIsTrialVisible(trialIndex);
  const { distanceMm } = distance;
  const geometry = fieldSize && { optotypeSet, distanceMm, scale, fieldSize };
  const range = geometry && findDrawableRange(geometry);
  const optotype = pickTrialOptotype(optotypeSet, seed, trialIndex);
  const page =
    geometry && range && isVisible
      ? createTrialPage(
          geometry,
          clamp(
            PRACTICE_LOGMAR,
            range.smallestLogMar,
            range.largestLogMar - PRACTICE_MARGIN_LOGMAR,
          ),
          optotype,
        )
      : null;

  return (
    <ResponseFrame
      tool={tool}
      distance={distance}
      optotypeSet={optotypeSet}
      page={page}
      onResponse={() => setTrialIndex(trialIndex + 1)}
      pills={<Pill label="Practice" icon="school-outline" />}
      actions={[
        {
          icon: 'play',
          label: 'Start test',
          isActive: true,
          isDisabled: !range,
          onPress: () => range && onStart(range),
        },
      ]}
      settings={settingsForm}
      overlay={
        geometry && !range ? (
          <UnavailableMessage status="tooLarge" remedy="changeDistance" />
        ) : (
          <View style={styles.hint}>
            <Typography
              variant="caption"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {optotype.directionDeg === undefined
                ? 'Tap the letter that the patient says'
                : 'Swipe or tap the way the patient points'}
            </Typography>
          </View>
        )
      }
      onFieldSizeChange={setFieldSize}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
