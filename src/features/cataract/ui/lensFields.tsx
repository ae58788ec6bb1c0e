import {
  showWhen,
  type Field,
  type FieldTexts,
} from '../../../components/calculator/field';
import { createCheckboxField } from '../../../components/calculator/fields';
import { requireDefined } from '../../../core/requireDefined';
import {
  formatLensConstants,
  type Lens,
  type LensConstants,
} from '../core/lensConstants';
import { parseNamedLens, type NamedLens } from '../core/namedLens';
import { CONSTANT_FIELDS } from './constantFields';
import { LensPicker } from './LensPicker';

function isLensTyped(texts: FieldTexts): boolean {
  return parseNamedLens(texts.namedLens) === undefined;
}

function showsAllConstants(texts: FieldTexts): boolean {
  return isLensTyped(texts) && texts.hasMoreConstants === 'true';
}

function createNamedLensField(
  preferenceKey: string,
): Field<NamedLens | undefined> {
  return {
    sectionTitle: 'Implant',
    label: 'Lens',
    preferenceKey,
    parse(text) {
      const lens = parseNamedLens(text);
      return {
        status: 'valid',
        value: lens,
        displayText: lens
          ? `${lens.name} (${formatLensConstants(lens)})`
          : null,
      };
    },
    renderInput: ({ text, onChangeText }) => (
      <LensPicker text={text} onChangeText={onChangeText} />
    ),
  };
}

const MORE_CONSTANTS_FIELD: Field<boolean> = {
  ...createCheckboxField({
    label: 'More constants',
    description: 'Hoffer Q, Holladay 1 and Haigis',
  }),
  // It only reveals fields, so a saved result does not list it.
  parse: text => ({
    status: 'valid',
    value: text === 'true',
    displayText: null,
  }),
};

/** A named lens, or constants typed for one calculation. */
export const LENS_FIELDS = {
  namedLens: createNamedLensField('namedLens:iol-power'),
  aConstant: showWhen(isLensTyped, CONSTANT_FIELDS.aConstant),
  hasMoreConstants: showWhen(isLensTyped, MORE_CONSTANTS_FIELD),
  personalizedAcdMm: showWhen(
    showsAllConstants,
    CONSTANT_FIELDS.personalizedAcdMm,
  ),
  surgeonFactorMm: showWhen(showsAllConstants, CONSTANT_FIELDS.surgeonFactorMm),
  a0Mm: showWhen(showsAllConstants, CONSTANT_FIELDS.a0Mm),
  a1: showWhen(showsAllConstants, CONSTANT_FIELDS.a1),
  a2: showWhen(showsAllConstants, CONSTANT_FIELDS.a2),
};

/** Only the constants of Holladay 1 and SRK/T. The lens is remembered apart from the adult one. */
export const PEDIATRIC_LENS_FIELDS = {
  namedLens: createNamedLensField('namedLens:pediatric-iol'),
  aConstant: LENS_FIELDS.aConstant,
  surgeonFactorMm: showWhen(isLensTyped, CONSTANT_FIELDS.surgeonFactorMm),
};

export function readLens({
  namedLens,
  aConstant,
  personalizedAcdMm,
  surgeonFactorMm,
  a0Mm,
  a1,
  a2,
}: LensConstants & { namedLens?: NamedLens }): Lens {
  return (
    namedLens ?? {
      aConstant: requireDefined(aConstant, 'aConstant'),
      personalizedAcdMm,
      surgeonFactorMm,
      a0Mm,
      a1,
      a2,
    }
  );
}
