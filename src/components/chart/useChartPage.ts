import { useState } from 'react';

import { isAnswerKeyLegible } from '../../core/chart/answerKeyLegibility';
import type { ChartPage, PageRequest } from '../../core/chart/chartModel';
import type { LineStatus } from '../../core/chart/lineLayout';
import type { Size } from '../../core/math';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import type { BarAction } from '../stimulus/ActionBar';
import type { ChartViewProps } from './chartViewProps';

interface ChartPageState {
  setFieldSize: (fieldSize: Size) => void;
  getStatus: (level: number) => LineStatus;
  /** Null before the first layout, and for a level that cannot be drawn. */
  page: ChartPage | null;
  showsAnswers: boolean;
  answersAction: BarAction;
}

/**
 * The page for `request` in the measured field, and whether its answers are on show.
 * Answers that the patient could read are revealed for one page at a time.
 */
export function useChartPage(
  { model, distance }: Pick<ChartViewProps, 'model' | 'distance'>,
  request: Omit<PageRequest, 'fieldSize'>,
): ChartPageState {
  const scale = useDisplayScale();
  const [fieldSize, setFieldSize] = useState<Size | null>(null);
  const [choice, setChoice] = useState<{
    showsAnswers: boolean;
    pageKey: string;
  } | null>(null);

  const getStatus = (level: number): LineStatus =>
    fieldSize ? model.getStatus(level, fieldSize) : 'drawable';
  const page =
    fieldSize && getStatus(request.level) === 'drawable'
      ? model.createPage({ ...request, fieldSize })
      : null;
  const pageKey = JSON.stringify([
    request,
    page?.rows.map(row => row.answers.map(answer => answer.name)),
  ]);
  const isScoring = request.firstScoredIndex !== undefined;
  const showsAnswers =
    page !== null &&
    (isAnswerKeyLegible(page, distance.distanceMm, scale)
      ? choice?.pageKey === pageKey && choice.showsAnswers
      : (choice?.showsAnswers ?? isScoring));

  return {
    setFieldSize,
    getStatus,
    page,
    showsAnswers,
    answersAction: {
      icon: 'eye-outline',
      label: 'Answers',
      isActive: showsAnswers,
      isDisabled: !page,
      onPress: () => setChoice({ showsAnswers: !showsAnswers, pageKey }),
    },
  };
}
