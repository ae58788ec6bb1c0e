import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { DataTableView } from '../../../components/ui/DataTableView';
import { formatDiopters } from '../../../core/formatDiopters';
import { formatDecimal, formatSigned } from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import { roundToLensStepD } from '../core/lensStep';
import { NEAR_ADD_METHOD } from '../core/methods';
import {
  calculateHofstetterAmplitudes,
  calculateNearAddD,
  createAgeAddTable,
  getAddRangeForAge,
} from '../core/nearAdd';

const USABLE_FRACTIONS = { half: 1 / 2, twoThirds: 2 / 3 };

function formatClearRange(addD: number, amplitudeD: number): string {
  if (addD === 0) {
    return 'The usable amplitude covers this distance.';
  }
  const nearPointCm = formatDecimal(100 / (addD + amplitudeD), 0);
  const farPointCm = formatDecimal(100 / addD, 0);
  return nearPointCm === farPointCm
    ? `In focus at ${farPointCm} cm.`
    : `In focus from ${nearPointCm} to ${farPointCm} cm.`;
}

function listAgeNotes(ageYears: number): string[] {
  const { meanAmplitudeD, maximumAmplitudeD } =
    calculateHofstetterAmplitudes(ageYears);
  return [
    `The amplitude is Hofstetter’s minimum for the age. His mean is ${formatDiopters(meanAmplitudeD)} and his maximum ${formatDiopters(maximumAmplitudeD)}.`,
    'Age does not predict the add in a pseudophakic or aphakic eye. Enter a measured amplitude instead.',
  ];
}

export default createCalculatorScreen({
  method: NEAR_ADD_METHOD,
  fields: {
    amplitudeSource: createChoiceField({
      label: 'Amplitude of accommodation',
      options: [
        { value: 'age', label: 'From age' },
        { value: 'measured', label: 'Measured' },
      ],
      initialText: 'age',
    }),
    ageYears: showWhen(
      texts => texts.amplitudeSource !== 'measured',
      createNumberField({
        label: 'Age',
        unit: 'years',
        min: 5,
        max: 110,
        isInteger: true,
      }),
    ),
    amplitudeD: showWhen(
      texts => texts.amplitudeSource === 'measured',
      createNumberField({ label: 'Amplitude', unit: 'D', min: 0, max: 20 }),
    ),
    workingDistanceCm: createNumberField({
      label: 'Working distance',
      unit: 'cm',
      min: 20,
      max: 100,
      initialText: '40',
    }),
    usableShare: createChoiceField({
      label: 'Usable part of the amplitude',
      options: [
        { value: 'half', label: 'Half' },
        { value: 'twoThirds', label: 'Two thirds' },
      ],
      hint: 'Two thirds suits presbyopes under about 52',
      initialText: 'half',
    }),
  },
  calculate({ ageYears, workingDistanceCm, usableShare, ...values }) {
    const amplitudeD =
      values.amplitudeD ??
      calculateHofstetterAmplitudes(requireDefined(ageYears, 'ageYears'))
        .minimumAmplitudeD;
    const addD = roundToLensStepD(
      calculateNearAddD({
        workingDistanceCm,
        amplitudeD,
        usableFraction: USABLE_FRACTIONS[usableShare],
      }),
    );
    const addRange =
      ageYears === undefined ? undefined : getAddRangeForAge(ageYears);
    return {
      summary: {
        title: 'Tentative add',
        value: formatSigned(addD, 2),
        unit: 'D',
        description: formatClearRange(addD, amplitudeD),
        readings: [
          {
            label: 'Near demand',
            value: formatDiopters(100 / workingDistanceCm),
          },
          { label: 'Amplitude', value: formatDiopters(amplitudeD) },
          ...(addRange
            ? [{ label: 'Usual add for the age', value: addRange }]
            : []),
        ],
        notes: [
          'Refine it with the patient: any method can be out by more than 0.50 D.',
          ...(ageYears === undefined ? [] : listAgeNotes(ageYears)),
        ],
      },
    };
  },
  renderReference: ({ partialValues }) => (
    <DataTableView table={createAgeAddTable(partialValues.ageYears)} />
  ),
});
