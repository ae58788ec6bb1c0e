import { normalizeAxisDeg } from '../../core/angles';
import type { Prescription } from '../../core/prescription';
import type { BlockedResult } from './calculatorDefinition';
import { makeOptional } from './field';
import { createNumberField } from './fields';

export const SPHERE_FIELD = createNumberField({
  label: 'Sphere',
  unit: 'D',
  min: -30,
  max: 30,
});

export const CYLINDER_FIELD = makeOptional(
  createNumberField({
    label: 'Cylinder',
    unit: 'D',
    min: -12,
    max: 12,
    placeholder: 'None',
  }),
);

export const AXIS_FIELD = makeOptional(
  createNumberField({
    label: 'Axis',
    unit: '°',
    min: 0,
    max: 180,
    isInteger: true,
  }),
);

/** Combines the three fields. A cylinder and its axis must be given together. */
export function readPrescription({
  sphereD,
  cylinderD,
  axisDeg,
}: Pick<Prescription, 'sphereD'> & Partial<Prescription>):
  Prescription | BlockedResult {
  if (cylinderD && axisDeg === undefined) {
    return { blockedMessage: 'Enter the axis of the cylinder.' };
  }
  if (cylinderD === undefined && axisDeg !== undefined) {
    return { blockedMessage: 'Enter the cylinder, or clear the axis.' };
  }
  return {
    sphereD,
    cylinderD: cylinderD ?? 0,
    axisDeg: normalizeAxisDeg(axisDeg ?? 180),
  };
}
