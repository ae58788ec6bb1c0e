import {
  makeOptional,
  showWhen,
  type Field,
  type FieldTexts,
  type FieldValues,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { EYE_LABELS } from '../../../core/eye';
import type { Eye } from '../../../types/records';
import {
  AXIAL_LENGTH_RULE,
  createKeratometryFields,
  createTargetField,
} from './biometryFields';

function createUnprefixedFields(eye: Eye) {
  return {
    cornealSurgery: createChoiceField({
      sectionTitle: EYE_LABELS[eye],
      label: 'Previous refractive surgery',
      options: [
        { value: 'none', label: 'None' },
        { value: 'myopicLaser', label: 'Myopic laser' },
        { value: 'other', label: 'Other' },
      ],
      initialText: 'none',
    }),
    axialLengthMm: createNumberField(AXIAL_LENGTH_RULE),
    anteriorChamberDepthMm: makeOptional(
      createNumberField({
        label: 'Chamber depth',
        unit: 'mm',
        min: 1.5,
        max: 5.5,
        placeholder: 'Optional',
        hint: '1.5 to 5.5 mm, from the epithelium',
      }),
    ),
    ...createKeratometryFields(
      texts => texts[`${eye}CornealSurgery`] === 'myopicLaser',
    ),
    targetRefractionD: createTargetField('0.00'),
  };
}

type EyeValues = FieldValues<ReturnType<typeof createUnprefixedFields>>;

type EyeFields<Side extends Eye> = {
  [Name in keyof EyeValues as `${Side}${Capitalize<Name>}`]: Field<
    EyeValues[Name] | undefined
  >;
};

/**
 * One eye's fields, named `rightAxialLengthMm` and so on, shown while the form's `eye` includes it.
 * Each eye has its own texts, so a change of eye never moves a measurement to the other side.
 */
export function createEyeFields<Side extends Eye>(eye: Side): EyeFields<Side> {
  const isEyeChosen = (texts: FieldTexts): boolean =>
    texts.eye === eye || texts.eye === 'both';
  const entries = Object.entries<Field<unknown>>(
    createUnprefixedFields(eye),
  ).map(([name, field]) => [
    eye + name.charAt(0).toUpperCase() + name.slice(1),
    showWhen(
      texts => isEyeChosen(texts) && (field.isVisible?.(texts) ?? true),
      field,
    ),
  ]);
  return Object.fromEntries(entries);
}

/** Returns null when the form does not include `eye`. */
export function readEyeValues(
  values: FieldValues<EyeFields<Eye>>,
  eye: Eye,
): EyeValues | null {
  const cornealSurgery = values[`${eye}CornealSurgery`];
  const axialLengthMm = values[`${eye}AxialLengthMm`];
  if (cornealSurgery === undefined || axialLengthMm === undefined) {
    return null;
  }
  return {
    cornealSurgery,
    axialLengthMm,
    anteriorChamberDepthMm: values[`${eye}AnteriorChamberDepthMm`],
    k1D: values[`${eye}K1D`],
    k2D: values[`${eye}K2D`],
    meanKeratometryD: values[`${eye}MeanKeratometryD`],
    targetRefractionD: values[`${eye}TargetRefractionD`],
  };
}
