import { useState, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { z } from 'zod';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { useInstructionSheet } from '../../../components/stimulus/useInstructionSheet';
import { useSmallestFieldSize } from '../../../components/stimulus/useSmallestFieldSize';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { EYES } from '../../../core/eye';
import { formatCompact } from '../../../core/formatNumber';
import type { Size } from '../../../core/math';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import { useTestDistance } from '../../../hooks/useTestDistance';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { DistanceRange } from '../../../types/distance';
import type { Eye } from '../../../types/records';
import type { LabeledValue } from '../../../types/result';
import type { ToolScreenProps } from '../../../types/tool';
import { summarizeAmsler } from '../core/amslerResult';
import {
  calculateGridAnglesDeg,
  CELLS_PER_GRID,
  layOutGrid,
  listGridViews,
  type GridView,
} from '../core/gridLayout';
import type { EyeRecords, Mark, MarkKind, Presentation } from '../core/marks';
import { AMSLER_METHOD } from '../core/methods';
import { GRID_VARIANTS, VARIANT_IDS, type VariantId } from '../core/variants';
import { AmslerControls } from './AmslerControls';
import { GridLines } from './GridLines';
import { MarkLayer } from './MarkLayer';
import { VariantPicker } from './VariantPicker';

const DEFAULT_DISTANCE_MM = 300;
const DISTANCE_RANGE: DistanceRange = { minMm: 150, maxMm: 500 };
const NO_MARKS: readonly Mark[] = [];

const VARIANT: Preference<VariantId> = {
  key: 'amslerVariant',
  schema: z.enum(VARIANT_IDS),
  defaultValue: 'standard',
};

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'eye-outline',
    title: 'One eye at a time',
    subtitle:
      'Undilated, with the near correction. Choose the eye below the grid.',
  },
  {
    icon: 'locate-outline',
    title: 'Keep looking at the dot',
    subtitle:
      'Are any lines wavy, blurred or missing? On a small screen, show each quarter in turn.',
  },
  {
    icon: 'brush-outline',
    title: 'Draw the affected area',
    subtitle:
      'Choose Distorted or Missing, and draw with a finger. Then tap Record.',
  },
];

function listReadings({ cellMm, distanceMm }: Presentation): LabeledValue[] {
  const { cellDeg, gridDeg } = calculateGridAnglesDeg(cellMm, distanceMm);
  return [
    {
      label: 'Full grid',
      value: `${formatCompact((cellMm * CELLS_PER_GRID) / 10, 1)} cm`,
    },
    { label: 'Cell', value: `${formatCompact(cellDeg, 2)}°` },
    { label: 'Field', value: `${formatCompact(gridDeg, 1)}°` },
  ];
}

export default function AmslerScreen({ tool }: ToolScreenProps): ReactElement {
  const scale = useDisplayScale();
  const unit = useDistanceUnit();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DISTANCE_MM,
    DISTANCE_RANGE,
  );
  const conditions = useTestConditions(distance);
  const [variantId, setVariantId] = usePreference(VARIANT);
  const [fieldSize, reportFieldSize] = useSmallestFieldSize();
  const [guideAction, guideSheet] = useInstructionSheet(INSTRUCTIONS);
  const [requestedView, setRequestedView] = useState<GridView>('full');
  const [eye, setEye] = useState<Eye | null>(null);
  const [markKind, setMarkKind] = useState<MarkKind>('distorted');
  const [records, setRecords] = useState<EyeRecords>({});
  const [savedRecords, setSavedRecords] = useState<EyeRecords | null>(null);
  const [showsResult, setShowsResult] = useState(false);

  const variant = GRID_VARIANTS[variantId];
  const layout = fieldSize && layOutGrid(requestedView, fieldSize, scale);
  const presentation = layout && {
    variantId,
    cellMm: layout.cellMm,
    distanceMm: distance.distanceMm,
  };
  const marks = (eye && records[eye]?.marks) ?? NO_MARKS;
  const hasUnsavedMarks = EYES.some(recordedEye => {
    const recordedMarks = records[recordedEye]?.marks ?? NO_MARKS;
    return (
      recordedMarks.length > 0 &&
      recordedMarks !== savedRecords?.[recordedEye]?.marks
    );
  });

  /** Stores the current eye's marks with the presentation on screen, which counts the eye as tested. */
  function storeMarks(newMarks: readonly Mark[]): void {
    if (eye && presentation) {
      setRecords({ ...records, [eye]: { marks: newMarks, presentation } });
    }
  }

  function selectEye(newEye: Eye): void {
    storeMarks(marks);
    setEye(newEye);
  }

  function showResult(): void {
    storeMarks(marks);
    setShowsResult(true);
  }

  function renderGrid({ width, height }: Size): ReactElement | null {
    if (!layout || !presentation) {
      return null;
    }
    const sideDp = layout.cellCount * layout.cellSize;
    const origin = { x: (width - sideDp) / 2, y: (height - sideDp) / 2 };
    return (
      <>
        <Svg width={width} height={height}>
          <GridLines region={layout} origin={origin} variant={variant} />
        </Svg>
        {eye && (
          <MarkLayer
            region={layout}
            origin={origin}
            marks={marks}
            activeKind={markKind}
            onDraw={cells =>
              storeMarks([...marks, { kind: markKind, cells, presentation }])
            }
          />
        )}
      </>
    );
  }

  const showGrid = (): void => setShowsResult(false);
  return (
    <>
      {showsResult ? (
        <TestResultScreen
          tool={tool}
          result={{
            inputs: conditions,
            outputs: summarizeAmsler(records, unit),
            method: AMSLER_METHOD,
          }}
          secondaryAction={{ label: 'Edit', onPress: showGrid }}
          onBack={showGrid}
          onSaved={() => setSavedRecords(records)}
        />
      ) : (
        <StimulusFrame
          tool={tool}
          method={AMSLER_METHOD}
          backgroundColor={variant.backgroundColor}
          isDark={variant.isDark}
          readings={presentation ? listReadings(presentation) : []}
          distance={distance}
          controls={
            <AmslerControls
              layout={layout}
              hasViewChoice={
                fieldSize !== null && listGridViews(fieldSize, scale).length > 1
              }
              onChangeView={setRequestedView}
              eye={eye}
              onChangeEye={selectEye}
              markKind={markKind}
              onChangeMarkKind={setMarkKind}
            />
          }
          actions={[
            guideAction,
            {
              icon: 'arrow-undo-outline',
              label: 'Undo',
              isDisabled: marks.length === 0,
              onPress: () => storeMarks(marks.slice(0, -1)),
            },
            {
              icon: 'create-outline',
              label: 'Record',
              isDisabled: !eye,
              onPress: showResult,
            },
          ]}
          settings={<VariantPicker value={variantId} onChange={setVariantId} />}
          onFieldSizeChange={reportFieldSize}
          renderStimulus={renderGrid}
        />
      )}
      {guideSheet}
      <LeaveGuard
        isEnabled={hasUnsavedMarks}
        message="The drawing will be lost."
      />
    </>
  );
}
