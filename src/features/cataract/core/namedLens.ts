import { z } from 'zod';

import { parseJson } from '../../../core/parseJson';
import type { LensProfile } from '../../../types/records';
import type { Lens } from './lensConstants';

const MAX_NAME_LENGTH = 40;

export interface NamedLens extends Lens {
  id: string;
  name: string;
}

const namedLensSchema = z.object({
  id: z.string(),
  name: z.string(),
  aConstant: z.number(),
  personalizedAcdMm: z.number().optional(),
  surgeonFactorMm: z.number().optional(),
  a0Mm: z.number().optional(),
  a1: z.number().optional(),
  a2: z.number().optional(),
});

export function convertToNamedLens(profile: LensProfile): NamedLens {
  return {
    id: profile.id,
    name: profile.name,
    aConstant: profile.aConstant,
    personalizedAcdMm: profile.personalizedAcdMm ?? undefined,
    surgeonFactorMm: profile.surgeonFactorMm ?? undefined,
    a0Mm: profile.a0Mm ?? undefined,
    a1: profile.a1 ?? undefined,
    a2: profile.a2 ?? undefined,
  };
}

export function convertToLensProfile(lens: NamedLens): LensProfile {
  return {
    id: lens.id,
    name: lens.name,
    aConstant: lens.aConstant,
    personalizedAcdMm: lens.personalizedAcdMm ?? null,
    surgeonFactorMm: lens.surgeonFactorMm ?? null,
    a0Mm: lens.a0Mm ?? null,
    a1: lens.a1 ?? null,
    a2: lens.a2 ?? null,
  };
}

/** The text of the lens field. It holds the constants, because a calculation cannot wait for storage. */
export function serializeNamedLens(lens: NamedLens | undefined): string {
  return lens ? JSON.stringify(lens) : '';
}

export function parseNamedLens(
  text: string | undefined,
): NamedLens | undefined {
  return text ? (parseJson(text, namedLensSchema) ?? undefined) : undefined;
}

/** Returns the message for a name that cannot be saved, or undefined. */
export function validateLensName(
  name: string,
  otherLenses: readonly NamedLens[],
): string | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Enter a name for the lens';
  }
  if (Array.from(trimmedName).length > MAX_NAME_LENGTH) {
    return `Name must be ${MAX_NAME_LENGTH} characters or fewer`;
  }
  return otherLenses.some(
    lens => lens.name.toLowerCase() === trimmedName.toLowerCase(),
  )
    ? 'Another lens has this name'
    : undefined;
}
