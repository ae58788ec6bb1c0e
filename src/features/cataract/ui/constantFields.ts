import { makeOptional, type Field } from '../../../components/calculator/field';
import { createNumberField } from '../../../components/calculator/fields';

function createOptionalField(
  label: string,
  min: number,
  max: number,
  placeholder: string,
): Field<number | undefined> {
  return makeOptional(createNumberField({ label, min, max, placeholder }));
}

/** The limits of pACD and the surgeon factor are those of the A-constant, converted. */
export const CONSTANT_FIELDS = {
  aConstant: createNumberField({ label: 'A-constant', min: 110, max: 125 }),
  personalizedAcdMm: createOptionalField('Hoffer Q pACD', 0.2, 9.1, 'From A'),
  surgeonFactorMm: createOptionalField('Holladay SF', -3.4, 5.2, 'From A'),
  a0Mm: createOptionalField('Haigis a0', -10, 10, 'None'),
  a1: createOptionalField('Haigis a1', -1, 1.5, 'None'),
  a2: createOptionalField('Haigis a2', -0.5, 1, 'None'),
};
