import {
  makeOptional,
  showWhen,
  type Field,
  type FieldTexts,
} from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { FieldTextsContext } from '../../../components/calculator/FieldTextsContext';
import {
  standardizeKeratometry,
  type Keratometry,
} from '../../../core/keratometry';
import { requireDefined } from '../../../core/requireDefined';

type Condition = (texts: FieldTexts) => boolean;

export const AXIAL_LENGTH_RULE = {
  label: 'Axial length',
  unit: 'mm',
  min: 18,
  max: 35,
};
export const KERATOMETRY_RULE = { unit: 'D', min: 35, max: 55 };
const POST_LASER_KERATOMETRY_RULE = { unit: 'D', min: 30, max: 50 };

export const KERATOMETRY_ENTRY_FIELD = createChoiceField({
  label: 'Keratometry',
  options: [
    { value: 'meridians', label: 'K1 and K2' },
    { value: 'mean', label: 'Mean K' },
  ],
  initialText: 'meridians',
  preferenceKey: 'keratometryEntry',
});

export function createTargetField(
  placeholder: string,
): Field<number | undefined> {
  return makeOptional(
    createNumberField({
      label: 'Target refraction',
      unit: 'D',
      min: -10,
      max: 10,
      placeholder,
    }),
  );
}

/** Keeps its text when `hasMyopicLaser` changes the accepted range. */
function createKeratometryField(
  label: string,
  hasMyopicLaser: Condition,
): Field<number> {
  const standardField = createNumberField({ label, ...KERATOMETRY_RULE });
  const postLaserField = createNumberField({
    label,
    ...POST_LASER_KERATOMETRY_RULE,
  });
  const selectField = (texts: FieldTexts = {}): Field<number> =>
    hasMyopicLaser(texts) ? postLaserField : standardField;
  return {
    ...standardField,
    parse: (text, texts) => selectField(texts).parse(text),
    renderInput: props => (
      <FieldTextsContext.Consumer>
        {texts => selectField(texts).renderInput(props)}
      </FieldTextsContext.Consumer>
    ),
  };
}

type KeratometryName = 'k1D' | 'k2D' | 'meanKeratometryD';

/** For a form with `keratometryEntry: KERATOMETRY_ENTRY_FIELD`. */
export function createKeratometryFields(
  hasMyopicLaser: Condition = () => false,
): Record<KeratometryName, Field<number | undefined>> {
  const isMeanEntry: Condition = texts => texts.keratometryEntry === 'mean';
  const isMeridianEntry: Condition = texts => !isMeanEntry(texts);
  return {
    k1D: showWhen(
      isMeridianEntry,
      createKeratometryField('K1', hasMyopicLaser),
    ),
    k2D: showWhen(
      isMeridianEntry,
      createKeratometryField('K2', hasMyopicLaser),
    ),
    meanKeratometryD: showWhen(
      isMeanEntry,
      createKeratometryField('Mean K', hasMyopicLaser),
    ),
  };
}

export function readKeratometry(
  { k1D, k2D, meanKeratometryD }: Partial<Record<KeratometryName, number>>,
  keratometricIndex: string,
): Keratometry {
  return standardizeKeratometry(
    Number(keratometricIndex),
    requireDefined(meanKeratometryD ?? k1D, 'meanKeratometryD or k1D'),
    k2D,
  );
}
