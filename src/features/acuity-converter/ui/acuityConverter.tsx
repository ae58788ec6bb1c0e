import { createSnellenField } from '../../../components/calculator/acuityField';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen, type Field } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { requireDefined } from '../../../core/requireDefined';
import {
  convertToLogMar,
  findNearestLineIndex,
  summarizeAcuity,
} from '../core/acuityConversion';
import { ACUITY_CONVERSION_METHOD } from '../core/acuityConversionMethod';
import { AcuityTables } from './AcuityTables';

const DEFAULT_READING_DISTANCE_CM = 40;

const NOTATION_OPTIONS = [
  { value: 'snellen', label: 'Snellen' },
  { value: 'logMar', label: 'logMAR' },
  { value: 'decimal', label: 'Decimal' },
  { value: 'letterScore', label: 'Letters' },
  { value: 'mSize', label: 'M size' },
  { value: 'nSize', label: 'N size' },
] as const;

/** Each notation has its own text, so that 0.5 decimal is never reread as 0.5 logMAR. */
function showForNotation<Value>(
  notation: (typeof NOTATION_OPTIONS)[number]['value'],
  field: Field<Value>,
): Field<Value | undefined> {
  return showWhen(texts => texts.notation === notation, field);
}

export default createCalculatorScreen({
  method: ACUITY_CONVERSION_METHOD,
  fields: {
    notation: createChoiceField({
      label: 'Convert from',
      appearance: 'chips',
      options: NOTATION_OPTIONS,
      initialText: 'snellen',
    }),
    snellen: showForNotation(
      'snellen',
      createSnellenField({ label: 'Snellen acuity', isHalfWidth: true }),
    ),
    logMar: showForNotation(
      'logMar',
      createNumberField({ label: 'logMAR acuity', min: -0.4, max: 2 }),
    ),
    decimal: showForNotation(
      'decimal',
      createNumberField({ label: 'Decimal acuity', min: 0.01, max: 2.5 }),
    ),
    letterScore: showForNotation(
      'letterScore',
      createNumberField({
        label: 'ETDRS letter score',
        min: 0,
        max: 100,
        isInteger: true,
      }),
    ),
    mSize: showForNotation(
      'mSize',
      createNumberField({ label: 'Print size in M', min: 0.2, max: 16 }),
    ),
    nSize: showForNotation(
      'nSize',
      createNumberField({ label: 'Print size in N', min: 2, max: 100 }),
    ),
    readingDistanceCm: createNumberField({
      label: 'Reading distance',
      unit: 'cm',
      min: 10,
      max: 100,
      initialText: String(DEFAULT_READING_DISTANCE_CM),
      hint: '10 to 100, for M and N',
    }),
  },
  calculate: values => ({
    summary: summarizeAcuity(
      requireDefined(convertToLogMar(values), 'logMar'),
      values.readingDistanceCm,
      values.notation === 'logMar',
    ),
  }),
  renderReference({ partialValues }) {
    const logMar = convertToLogMar(partialValues);
    return (
      <AcuityTables
        readingDistanceCm={
          partialValues.readingDistanceCm ?? DEFAULT_READING_DISTANCE_CM
        }
        highlightedLineIndex={
          logMar === undefined ? -1 : findNearestLineIndex(logMar)
        }
      />
    );
  },
});
