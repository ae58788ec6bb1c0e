import { useState } from 'react';

import { EYE_LABELS } from '../../../core/eye';
import { createSeed } from '../../../core/random';
import type { TestDistance } from '../../../hooks/useTestDistance';
import type { TestedEye } from '../../../types/records';
import type { LabeledValue } from '../../../types/result';
import { useTestConditions } from '../../stimulus/useTestConditions';

export const CORRECTION_LABELS = { worn: 'Worn', notWorn: 'Not worn' } as const;

export type Correction = keyof typeof CORRECTION_LABELS;

export interface TestSession<Run> {
  eye: TestedEye;
  /** The conditions at the start, to be saved with the result. */
  inputs: readonly LabeledValue[];
  /** Chooses the targets, so that undoing a step shows the same ones again. */
  seed: number;
  run: Run;
  /** Oldest first. */
  earlierRuns: readonly Run[];
  isSaved: boolean;
}

export interface SessionController<Run> {
  session: TestSession<Run> | null;
  openDialog: 'start' | 'discard' | null;
  canUndo: boolean;
  hasUnsavedWork: boolean;
  /** Asks for the eye and the correction, and then starts `initialRun`. */
  requestStart: (initialRun: Run) => void;
  /** As `requestStart`, from the same initial run as the current session. */
  requestRestart: () => void;
  start: (eye: TestedEye, correction: Correction) => void;
  advance: (run: Run) => void;
  undo: () => void;
  markSaved: () => void;
  /** Ends the session, after asking if that would lose unsaved work. */
  requestExit: () => void;
  exit: () => void;
  closeDialog: () => void;
}

/** One eye's test from start to saved result, as an undoable sequence of immutable runs. */
export function useTestSession<Run>(
  distance: TestDistance,
  extraConditions: readonly LabeledValue[] = [],
): SessionController<Run> {
  const conditions = useTestConditions(distance);
  const [session, setSession] = useState<TestSession<Run> | null>(null);
  const [dialog, setDialog] = useState<
    { name: 'start'; initialRun: Run } | { name: 'discard' } | null
  >(null);
  const previousRun = session?.earlierRuns.at(-1);
  const canUndo = previousRun !== undefined;
  const hasUnsavedWork = canUndo && !session?.isSaved;

  function updateSession(changes: Partial<TestSession<Run>>): void {
    setSession(session && { ...session, ...changes });
  }

  function exit(): void {
    setDialog(null);
    setSession(null);
  }

  function requestExit(): void {
    if (hasUnsavedWork) {
      setDialog({ name: 'discard' });
    } else {
      exit();
    }
  }

  return {
    session,
    openDialog: dialog?.name ?? null,
    canUndo,
    hasUnsavedWork,
    requestStart: initialRun => setDialog({ name: 'start', initialRun }),
    requestRestart() {
      const initialRun = session?.earlierRuns[0];
      if (initialRun !== undefined) {
        setDialog({ name: 'start', initialRun });
      }
    },
    start(eye, correction) {
      if (dialog?.name === 'start') {
        setSession({
          eye,
          inputs: [
            { label: 'Eye', value: EYE_LABELS[eye] },
            { label: 'Correction', value: CORRECTION_LABELS[correction] },
            ...conditions,
            ...extraConditions,
          ],
          seed: createSeed(),
          run: dialog.initialRun,
          earlierRuns: [],
          isSaved: false,
        });
        setDialog(null);
      }
    },
    advance(run) {
      if (session) {
        updateSession({
          run,
          earlierRuns: [...session.earlierRuns, session.run],
        });
      }
    },
    undo() {
      if (session && previousRun !== undefined) {
        updateSession({
          run: previousRun,
          earlierRuns: session.earlierRuns.slice(0, -1),
          isSaved: false,
        });
      }
    },
    markSaved: () => updateSession({ isSaved: true }),
    requestExit,
    exit,
    closeDialog: () => setDialog(null),
  };
}
