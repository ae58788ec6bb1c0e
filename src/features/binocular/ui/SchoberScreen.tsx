import { useState, type ReactElement } from 'react';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { ControlCaption } from '../../../components/stimulus/ControlCaption';
import { useSmallestFieldSize } from '../../../components/stimulus/useSmallestFieldSize';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { CHART_DISTANCE_RANGE } from '../../../core/distance';
import type { Point } from '../../../core/math';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useTestDistance } from '../../../hooks/useTestDistance';
import type { ResultContent } from '../../../types/records';
import type { LabeledValue } from '../../../types/result';
import { DIRECTION_VECTORS, type Direction } from '../core/direction';
import { listGlassesConditions } from '../core/glassesProfile';
import { SCHOBER_METHOD } from '../core/methods';
import {
  constrainCrossOffset,
  formatRingRadii,
  isCrossAtLimit,
  layOutSchober,
  measurePhoria,
  summarizeSchober,
  type PhoriaComponent,
  type SchoberLayout,
} from '../core/schober';
import { DirectionPad } from './DirectionPad';
import { GlassesTestFrame } from './GlassesTestFrame';
import { requireGlasses, type GlassesTestProps } from './requireGlasses';
import { SchoberFigure } from './SchoberFigure';
import { useKeyedState } from './useKeyedState';

const DEFAULT_DISTANCE_MM = 400;
const CENTERED: Point = { x: 0, y: 0 };

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'moon-outline',
    title: 'Darken the room',
    subtitle:
      'Anything that both eyes see holds them straight. Hide removes the controls.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Check that both are seen',
    subtitle:
      'With only the cross or only the rings, one eye is suppressed and nothing can be measured.',
  },
  {
    icon: 'move-outline',
    title: 'Move the cross until it looks centred',
    subtitle:
      'Drag anywhere on the screen, or use the arrows. Then tap Record.',
  },
];

function createReading(
  component: PhoriaComponent | null,
  axisLabel: string,
): LabeledValue {
  return {
    label: component?.shortName ?? axisLabel,
    value: component?.amount ?? '0Δ',
  };
}

function describeFigure(offsetPd: Point, layout: SchoberLayout): string {
  if (isCrossAtLimit(offsetPd, layout)) {
    return 'Edge of the screen. Test closer for more range.';
  }
  return `${layout.isReduced ? 'Reduced to fit: ring' : 'Ring'} radii ${formatRingRadii(layout)}`;
}

function SchoberScreen({ tool, glasses }: GlassesTestProps): ReactElement {
  const scale = useDisplayScale();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DISTANCE_MM,
    CHART_DISTANCE_RANGE,
  );
  const conditions = useTestConditions(distance);
  const [fieldSize, reportFieldSize] = useSmallestFieldSize();
  // A setting made at another distance, or with the lenses swapped, is not this measurement.
  const [requestedOffsetPd, setOffsetPd] = useKeyedState(
    `${distance.distanceMm}:${glasses.redLensEye}`,
    CENTERED,
  );
  const [result, setResult] = useState<ResultContent | null>(null);

  const layout =
    fieldSize && layOutSchober(distance.distanceMm, fieldSize, scale);
  const offsetPd = layout
    ? constrainCrossOffset(requestedOffsetPd, layout)
    : CENTERED;
  const phoria = measurePhoria(offsetPd, glasses.redLensEye);

  function stepCross(direction: Direction): void {
    const { x, y } = DIRECTION_VECTORS[direction];
    const stepPd = layout?.stepPd ?? 0;
    setOffsetPd({ x: offsetPd.x + x * stepPd, y: offsetPd.y + y * stepPd });
  }

  function recordResult(): void {
    setResult(
      layout && {
        inputs: [
          { label: 'Ring radii', value: formatRingRadii(layout) },
          ...conditions,
          ...listGlassesConditions(glasses),
        ],
        outputs: summarizeSchober(offsetPd, layout, glasses.redLensEye),
        method: SCHOBER_METHOD,
      },
    );
  }

  function testAgain(): void {
    setOffsetPd(CENTERED);
    setResult(null);
  }

  if (result) {
    return (
      <TestResultScreen
        tool={tool}
        result={result}
        secondaryAction={{ label: 'Test again', onPress: testAgain }}
        onBack={() => setResult(null)}
      />
    );
  }

  return (
    <GlassesTestFrame
      tool={tool}
      method={SCHOBER_METHOD}
      glasses={glasses}
      instructions={INSTRUCTIONS}
      distance={distance}
      distanceHint="Changing the distance centres the cross"
      readings={[
        createReading(phoria.horizontal, 'Horizontal'),
        createReading(phoria.vertical, 'Vertical'),
      ]}
      controls={
        <>
          <ControlCaption>
            {layout ? describeFigure(offsetPd, layout) : ' '}
          </ControlCaption>
          <DirectionPad
            getLabel={direction => `Move cross ${direction}`}
            onPress={stepCross}
            extraAction={{
              label: 'Reset',
              onPress: () => setOffsetPd(CENTERED),
            }}
          />
        </>
      }
      actions={[
        { icon: 'create-outline', label: 'Record', onPress: recordResult },
      ]}
      onFieldSizeChange={reportFieldSize}
      renderStimulus={size =>
        layout && (
          <SchoberFigure
            fieldSize={size}
            layout={layout}
            colors={glasses}
            crossOffsetPd={offsetPd}
            onMoveCross={setOffsetPd}
          />
        )
      }
    />
  );
}

export default requireGlasses(SchoberScreen, SCHOBER_METHOD);
