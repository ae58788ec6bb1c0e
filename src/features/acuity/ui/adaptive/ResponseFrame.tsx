import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChartCanvas } from '../../../../components/chart/ChartCanvas';
import { MIN_SWIPE_DP } from '../../../../components/chart/ChartGestures';
import {
  StimulusFrame,
  type StimulusFrameProps,
} from '../../../../components/stimulus/StimulusFrame';
import { CHART_COLORS } from '../../../../core/chart/chartColors';
import type { ChartPage } from '../../../../core/chart/chartModel';
import type {
  Optotype,
  OptotypeSet,
} from '../../../../core/optotypes/optotype';
import { findSwipedOptotype } from '../../core/adaptiveStimulus';
import { ADAPTIVE_METHOD } from '../../core/methods';
import { ResponsePad } from './ResponsePad';

/** A blank between optotypes shows the patient that a repeated one is new. */
export const BLANK_DURATION_MS = 250;

interface ResponseFrameProps extends Omit<
  StimulusFrameProps,
  'method' | 'backgroundColor' | 'controls' | 'renderStimulus'
> {
  optotypeSet: OptotypeSet;
  /** Null when the optotype cannot be drawn. */
  page: ChartPage | null;
  onResponse: (response: Optotype) => void;
}

/** True once `trialIndex` has been current for `BLANK_DURATION_MS`, and at first. */
export function useIsTrialVisible(trialIndex: number): boolean {
  const [visibleIndex, setVisibleIndex] = useState(trialIndex);
  const isVisible = visibleIndex === trialIndex;
  useEffect(() => {
    if (isVisible) {
      return undefined;
    }
    const timer = setTimeout(
      () => setVisibleIndex(trialIndex),
      BLANK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [trialIndex, isVisible]);
  return isVisible;
}

/** One optotype, answered by a swipe on the field or a key. With no `page`, answers are ignored. */
export function ResponseFrame({
  optotypeSet,
  page,
  onResponse,
  ...frameProps
}: ResponseFrameProps): ReactElement {
  function submitResponse(response: Optotype | undefined): void {
    if (page && response) {
      onResponse(response);
    }
  }

  const swipe = Gesture.Pan()
    .withTestId('response-swipe')
    .runOnJS(true)
    .onEnd(({ translationX: x, translationY: y }, isCompleted) => {
      if (isCompleted && Math.hypot(x, y) >= MIN_SWIPE_DP) {
        submitResponse(findSwipedOptotype(optotypeSet, { x, y }));
      }
    });

  return (
    <StimulusFrame
      {...frameProps}
      method={ADAPTIVE_METHOD}
      backgroundColor={CHART_COLORS.background}
      controls={
        <ResponsePad
          optotypes={optotypeSet.optotypes}
          onPress={submitResponse}
        />
      }
      renderStimulus={fieldSize => (
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {page && <ChartCanvas page={page} fieldSize={fieldSize} />}
          </View>
        </GestureDetector>
      )}
    />
  );
}
