import { useMemo, useState } from 'react';
import { z } from 'zod';

import { createIndexes } from '../../../core/math';
import { createSeed } from '../../../core/random';
import { requireDefined } from '../../../core/requireDefined';
import { usePreference } from '../../../hooks/usePreference';
import type { Preference } from '../../../store/preferenceDefinitions';
import type { TestedEye } from '../../../types/records';
import type { Plate } from '../core/generatePlate';
import type { FigureKind } from '../core/plateFigures';
import {
  findResponse,
  recordResponse,
  type PlateResponse,
} from '../core/plateResult';
import { createPlateSeries, PLATE_COUNT } from '../core/plateSeries';

const FIGURE_KIND: Preference<FigureKind> = {
  key: 'colorPlateFigures',
  schema: z.enum(['digits', 'shapes']),
  defaultValue: 'digits',
};

/** Each eye has a series of its own. Offset 0 is the series that is shown without scoring. */
const SEED_OFFSETS: Record<TestedEye, number> = { right: 1, left: 2, both: 3 };

export interface PlateTest {
  eye: TestedEye | null;
  figureKind: FigureKind;
  plate: Plate;
  plateIndex: number;
  responses: readonly PlateResponse[];
  isAnswerShown: boolean;
  /** Resumes at the eye's first unmarked plate. */
  selectEye: (eye: TestedEye | null) => void;
  selectPlate: (plateIndex: number) => void;
  toggleFigureKind: () => void;
  toggleAnswer: () => void;
  /** Records the response, and moves to the next plate if there is one. */
  markPlate: (isCorrect: boolean) => void;
  restartTest: () => void;
}

export function usePlateTest(): PlateTest {
  const [figureKind, setFigureKind] = usePreference(FIGURE_KIND);
  const [seed, setSeed] = useState(createSeed);
  const [eye, setEye] = useState<TestedEye | null>(null);
  const [plateIndex, setPlateIndex] = useState(0);
  const [responses, setResponses] = useState<readonly PlateResponse[]>([]);
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const series = useMemo(
    () => createPlateSeries(seed + (eye ? SEED_OFFSETS[eye] : 0), figureKind),
    [seed, eye, figureKind],
  );
  const plate = requireDefined(series[plateIndex], `plate ${plateIndex}`);

  function selectPlate(index: number): void {
    setPlateIndex(index);
    setIsAnswerShown(false);
  }

  function selectEye(newEye: TestedEye | null): void {
    setEye(newEye);
    selectPlate(
      createIndexes(PLATE_COUNT).find(
        index => !findResponse(responses, newEye, index),
      ) ?? 0,
    );
  }

  return {
    eye,
    figureKind,
    plate,
    plateIndex,
    responses,
    isAnswerShown,
    selectEye,
    selectPlate,
    toggleFigureKind() {
      setFigureKind(figureKind === 'digits' ? 'shapes' : 'digits');
      setIsAnswerShown(false);
    },
    toggleAnswer: () => setIsAnswerShown(!isAnswerShown),
    markPlate(isCorrect) {
      setResponses(
        recordResponse(responses, {
          eye: requireDefined(eye, 'eye'),
          plateIndex,
          plateKind: plate.palette.kind,
          figureKind,
          isCorrect,
        }),
      );
      selectPlate(Math.min(plateIndex + 1, PLATE_COUNT - 1));
    },
    restartTest() {
      setSeed(createSeed());
      setResponses([]);
      selectEye(null);
    },
  };
}
