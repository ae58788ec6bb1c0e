import type { LabeledValue, MethodSource, ResultSummary } from './result';

// Timestamps are ISO 8601 strings in UTC, which sort chronologically as text.

export type Profession =
  'ophthalmologist' | 'optometrist' | 'orthoptist' | 'other';

export type Subspecialty =
  | 'pediatrics'
  | 'strabismus'
  | 'cornea'
  | 'cataract'
  | 'oculoplastics'
  | 'glaucoma'
  | 'retina'
  | 'general';

/** Always the patient's side. */
export type Eye = 'right' | 'left';

export type TestedEye = Eye | 'both';

export interface Profile {
  id: string;
  displayName: string | null;
  profession: Profession;
  subspecialty: Subspecialty;
  disclaimerAcceptedAt: string;
}

/** Identifies a display configuration. A calibration holds only while all of it matches. */
export interface ScreenSignature {
  deviceModel: string;
  pixelRatio: number;
  shortSideDp: number;
  longSideDp: number;
}

export interface ScreenCalibration extends ScreenSignature {
  id: string;
  pxPerMm: number;
  method: 'card' | 'system';
  updatedAt: string;
}

export interface GlassesProfile {
  id: string;
  name: string;
  redHex: string;
  greenHex: string;
  backgroundHex: string;
  redLensEye: Eye;
  isDefault: boolean;
}

/** A named implant. A null constant is derived from `aConstant`. */
export interface LensProfile {
  id: string;
  name: string;
  aConstant: number;
  personalizedAcdMm: number | null;
  surgeonFactorMm: number | null;
  a0Mm: number | null;
  a1: number | null;
  a2: number | null;
}

export interface RecentUse {
  toolId: string;
  usedAt: string;
}

export interface ToricMeasurement {
  stage: 'preop' | 'postop';
  eye: Eye;
  targetAxisDeg: number;
  measuredAxisDeg: number;
  measuredRollDeg: number;
}

/** Shares its `id`, `label` and `createdAt` with the saved result that lists it. */
export interface ToricReading extends ToricMeasurement {
  id: string;
  label: string;
  createdAt: string;
}

export interface ResultContent {
  inputs: readonly LabeledValue[];
  outputs: ResultSummary;
  method: MethodSource;
}

/** A result that a tool offers for saving. */
export interface ResultDraft extends ResultContent {
  toolId: string;
  /** Temporary JPEG files, copied into the image directory on save. */
  temporaryImageUris?: readonly string[];
  toricMeasurement?: ToricMeasurement;
}

export interface SavedResultHeader {
  id: string;
  toolId: string;
  label: string;
  createdAt: string;
}

export interface SavedResultListItem extends SavedResultHeader {
  /** Null when the stored JSON cannot be parsed. */
  outputs: ResultSummary | null;
}

export interface SavedResult extends SavedResultHeader {
  /** Null when the stored JSON cannot be parsed. */
  content: ResultContent | null;
  /** Paths relative to the image directory. */
  imageUris: readonly string[];
}

export interface NewSavedResult extends SavedResult {
  content: ResultContent;
  toricMeasurement?: ToricMeasurement;
}
