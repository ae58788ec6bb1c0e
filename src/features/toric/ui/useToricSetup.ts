import { useState } from 'react';

import { normalizeAxisDeg } from '../../../core/angles';
import { EYES } from '../../../core/eye';
import { validateNumber } from '../../../core/numberInput';
import type { Eye } from '../../../types/records';
import type { ToolParams } from '../../../types/tool';
import { TARGET_AXIS_RULE, type ToricStage } from '../core/toricAlignment';

export interface ToricSetup {
  stage: ToricStage;
  eye: Eye | null;
  /** In (0, 180]. */
  targetAxisDeg: number | null;
}

export type UpdateToricSetup = (changes: Partial<ToricSetup>) => void;

export function parseAxisDeg(text: string): number | null {
  const state = validateNumber(text, TARGET_AXIS_RULE);
  return state.status === 'valid' ? normalizeAxisDeg(state.value) : null;
}

/** `params` may give `stage`, `eye` and `targetAxisDeg`. */
export function useToricSetup(
  params: ToolParams,
): [ToricSetup, UpdateToricSetup] {
  const [setup, setSetup] = useState<ToricSetup>(() => ({
    stage: params.stage === 'postop' ? 'postop' : 'preop',
    eye: EYES.find(eye => eye === params.eye) ?? null,
    targetAxisDeg: parseAxisDeg(params.targetAxisDeg ?? ''),
  }));

  function updateSetup(changes: Partial<ToricSetup>): void {
    setSetup(current => ({
      ...current,
      // A target belongs to one eye, so it never carries over to the other.
      ...(isEyeSwitch(current, changes) && { targetAxisDeg: null }),
      ...changes,
    }));
  }

  return [setup, updateSetup];
}

export function isEyeSwitch(
  { eye }: ToricSetup,
  changes: Partial<ToricSetup>,
): boolean {
  return eye !== null && (changes.eye ?? eye) !== eye;
}
