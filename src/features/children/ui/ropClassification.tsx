import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen } from '../../../components/calculator/field';
import {
  createChoiceField,
  createYesNoField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createPictureField } from '../../../components/calculator/pictureField';
import { addUrgentBanner } from '../../../components/calculator/urgentField';
import { DataTableView } from '../../../components/ui/DataTableView';
import { listOptions } from '../../../components/ui/option';
import { formatResultTitle } from '../../../core/resultTitle';
import type { ResultSummary } from '../../../types/result';
import { ROP_METHOD } from '../core/methods';
import {
  classifyRop,
  ETROP_TABLE,
  ZONE_NUMERALS,
  type RopClassification,
  type RopStage,
  type RopZone,
  type VesselState,
} from '../core/rop';
import { StagePicture, VesselPicture, ZonePicture } from './ropPictures';
import { createZoneDrawing } from './zoneDrawing';

const VESSEL_LABELS: Record<VesselState, string> = {
  none: 'No plus',
  prePlus: 'Pre-plus',
  plus: 'Plus',
};
const ZONES = { '1': 1, '2': 2, '3': 3 } as const satisfies Record<
  string,
  RopZone
>;
const STAGES = { ...ZONES, '4': 4, '5': 5 } as const satisfies Record<
  string,
  RopStage
>;

const STAGE_OPTIONS = (
  [
    ['1', 'Demarcation line'],
    ['2', 'Ridge'],
    ['3', 'Extraretinal neovascular proliferation'],
    ['4', 'Partial detachment: 4A fovea attached, 4B detached'],
    ['5', 'Total detachment'],
  ] as const
).map(([value, description]) => ({
  value,
  label: `Stage ${value}`,
  description,
  picture: <StagePicture stage={STAGES[value]} />,
}));

const OUTCOMES: Record<
  RopClassification,
  Pick<ResultSummary, 'value' | 'alert' | 'description'>
> = {
  aggressive: {
    value: 'Aggressive ROP',
    alert: 'Aggressive ROP is urgent.',
    description: 'It progresses quickly, without the usual stages.',
  },
  detachment: {
    value: 'Retinal detachment',
    alert: 'Retinal detachment is urgent.',
    description: 'Stages 4 and 5 are beyond the ETROP types.',
  },
  type1: {
    value: 'Type 1',
    alert: 'Type 1 meets the trial’s criteria for prompt treatment.',
  },
  unclassifiedUrgent: {
    value: 'Not classified',
    alert: 'Plus disease outside the ETROP types needs urgent expert review.',
  },
  type2: { value: 'Type 2', description: 'Type 2 is watched closely.' },
  neither: {
    value: 'Neither type 1 nor type 2',
    description: 'This does not mean discharge from screening.',
  },
};

export default createCalculatorScreen({
  method: ROP_METHOD,
  fields: {
    isAggressive: addUrgentBanner(
      createYesNoField({ label: 'Aggressive ROP?' }),
      answer => (answer === 'yes' ? OUTCOMES.aggressive.alert : undefined),
    ),
    vesselState: addUrgentBanner(
      createChoiceField({
        label: 'Vessels in zone I',
        appearance: 'cards',
        columnCount: 3,
        options: listOptions(VESSEL_LABELS).map(option => ({
          ...option,
          picture: <VesselPicture vesselState={option.value} />,
        })),
      }),
      vesselState =>
        vesselState === 'plus'
          ? 'Plus disease is urgent in any zone.'
          : undefined,
    ),
    stage: showWhen(
      texts => texts.isAggressive !== 'yes',
      addUrgentBanner(
        createChoiceField({
          label: 'Highest stage',
          appearance: 'cards',
          options: STAGE_OPTIONS,
        }),
        stage => (STAGES[stage] >= 4 ? OUTCOMES.detachment.alert : undefined),
      ),
    ),
    eye: EYE_FIELD,
    zone: createPictureField({
      label: 'Zone',
      question: 'Most posterior zone',
      columnCount: 3,
      options: (['1', '2', '3'] as const).map(value => ({
        value,
        label: `Zone ${ZONE_NUMERALS[ZONES[value]]}`,
      })),
      renderPicture: ({ value }, texts) => (
        <ZonePicture
          eye={texts.eye === 'left' ? 'left' : 'right'}
          zone={ZONES[value]}
        />
      ),
    }),
  },
  calculate({ eye, vesselState, stage, ...values }) {
    const zone = ZONES[values.zone];
    // The stage is hidden for aggressive ROP.
    const classification = classifyRop(
      stage
        ? { isAggressive: false, zone, stage: STAGES[stage], vesselState }
        : { isAggressive: true },
    );
    return {
      summary: {
        title: formatResultTitle('Pattern fits', eye),
        ...OUTCOMES[classification],
        readings: [
          { label: 'Zone', value: ZONE_NUMERALS[zone] },
          ...(stage ? [{ label: 'Stage', value: stage }] : []),
          { label: 'Vessels', value: VESSEL_LABELS[vesselState] },
        ],
        drawings: [createZoneDrawing(eye, zone)],
      },
    };
  },
  renderReference: () => <DataTableView table={ETROP_TABLE} />,
});
