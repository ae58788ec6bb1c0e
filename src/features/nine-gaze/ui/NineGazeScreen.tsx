import { useState, type ReactElement } from 'react';

import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import type { ToolScreenProps } from '../../../types/tool';
import {
  findNextPosition,
  type PositionId,
  type PositionPhotos,
} from '../core/gazePositions';
import { GazeCaptureScreen } from './GazeCaptureScreen';
import { GazeReviewScreen } from './GazeReviewScreen';

interface Session {
  photos: PositionPhotos;
  /** The position that the camera is on, or null for the review. */
  positionId: PositionId | null;
  hasReviewed: boolean;
  hasUnsavedPhotos: boolean;
}

const NEW_SESSION: Session = {
  photos: {},
  positionId: 'primary',
  hasReviewed: false,
  hasUnsavedPhotos: false,
};

export default function NineGazeScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const temporaryFiles = useTemporaryFiles();
  const [session, setSession] = useState(NEW_SESSION);
  const { photos, positionId, hasReviewed, hasUnsavedPhotos } = session;
  const updateSession = (changes: Partial<Session>): void =>
    setSession(current => ({ ...current, ...changes }));
  const showReview = (): void => updateSession({ positionId: null });

  function storePhoto(id: PositionId, uri: string): void {
    const replacedUri = photos[id];
    if (replacedUri) {
      temporaryFiles.discard(replacedUri);
    }
    const newPhotos = { ...photos, [id]: uri };
    const returnsToReview = hasReviewed && replacedUri !== undefined;
    updateSession({
      photos: newPhotos,
      positionId: returnsToReview ? null : findNextPosition(id, newPhotos),
      hasUnsavedPhotos: true,
    });
  }

  function startNewSession(): void {
    Object.values(photos).forEach(temporaryFiles.discard);
    setSession(NEW_SESSION);
  }

  return (
    <>
      {positionId ? (
        <GazeCaptureScreen
          title={tool.title}
          positionId={positionId}
          photos={photos}
          temporaryFiles={temporaryFiles}
          onSelect={id => updateSession({ positionId: id })}
          onPhoto={storePhoto}
          onReview={showReview}
          onBack={hasReviewed ? showReview : undefined}
        />
      ) : (
        <GazeReviewScreen
          tool={tool}
          photos={photos}
          secondaryAction={
            hasUnsavedPhotos
              ? undefined
              : { label: 'New patient', onPress: startNewSession }
          }
          onSelect={id => updateSession({ positionId: id, hasReviewed: true })}
          onSaved={() => updateSession({ hasUnsavedPhotos: false })}
        />
      )}
      <LeaveGuard
        isEnabled={hasUnsavedPhotos}
        message="The photos you have taken will be deleted."
      />
    </>
  );
}
