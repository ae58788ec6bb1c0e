import type { ResultSummary } from '../../../types/result';
import {
  CAPTURE_ORDER,
  listMissingGazes,
  POSITION_TEXTS,
  TILT_ROW,
  type PositionId,
  type PositionPhotos,
} from './gazePositions';

function formatPositions(ids: readonly PositionId[]): string {
  return ids.map(id => POSITION_TEXTS[id].label.toLowerCase()).join(', ');
}

export function summarizePhotos(photos: PositionPhotos): ResultSummary {
  const missingIds = listMissingGazes(photos);
  const tiltIds = TILT_ROW.filter(id => photos[id]);
  return {
    title: 'Positions of gaze',
    value: `${CAPTURE_ORDER.length - missingIds.length} of ${CAPTURE_ORDER.length}`,
    description:
      tiltIds.length > 0 ? `With ${formatPositions(tiltIds)}` : undefined,
    warnings:
      missingIds.length > 0
        ? [`Not taken: ${formatPositions(missingIds)}.`]
        : undefined,
  };
}
