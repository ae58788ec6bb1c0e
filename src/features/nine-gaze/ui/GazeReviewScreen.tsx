import { useCallback, type ReactElement } from 'react';

import { useTemporaryFiles } from '../../../components/camera/useTemporaryFiles';
import { MethodRow } from '../../../components/result/MethodSheet';
import { SaveResultButtons } from '../../../components/result/SaveResultButtons';
import { ShareableImage } from '../../../components/result/ShareableImage';
import { ToolHeader } from '../../../components/tool/ToolHeader';
import { Banner } from '../../../components/ui/Banner';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { FooterColumn, ScrollColumn } from '../../../components/ui/Column';
import { LoadingView } from '../../../components/ui/LoadingView';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useAsyncData } from '../../../hooks/useAsyncData';
import { useServices } from '../../../services/ServicesContext';
import type { ToolDefinition } from '../../../types/tool';
import { createComposite } from '../core/composite';
import {
  GAZE_ROWS,
  TILT_ROW,
  type PositionId,
  type PositionPhotos,
} from '../core/gazePositions';
import { summarizePhotos } from '../core/gazeResult';
import { NINE_GAZE_METHOD } from '../core/methods';
import { PositionGrid } from './PositionGrid';

interface GazeReviewScreenProps {
  tool: ToolDefinition;
  photos: PositionPhotos;
  secondaryAction?: ButtonProps;
  onSelect: (id: PositionId) => void;
  onSaved: () => void;
}

export function GazeReviewScreen({
  tool,
  photos,
  secondaryAction,
  onSelect,
  onSaved,
}: GazeReviewScreenProps): ReactElement {
  const { imageProcessor } = useServices();
  const temporaryFiles = useTemporaryFiles();
  const drawComposite = useCallback(async () => {
    const { uri } = await imageProcessor.drawComposite(createComposite(photos));
    temporaryFiles.track(uri);
    return uri;
  }, [imageProcessor, photos, temporaryFiles]);
  const [composite, redrawComposite] = useAsyncData(drawComposite);
  const outputs = summarizePhotos(photos);
  const gridProps = { photos, onSelect, hasLabels: true };

  return (
    <Screen>
      <ToolHeader tool={tool} />
      <ScrollColumn>
        {composite.status === 'loading' && <LoadingView />}
        {composite.status === 'loaded' && (
          <ShareableImage uri={composite.data} label="Nine-gaze composite" />
        )}
        {composite.status === 'failed' && (
          <>
            <Banner
              kind="error"
              title="Could not make the composite"
              message="Your photos are still here. Free some storage, then try again."
            />
            <Button
              variant="secondary"
              label="Try again"
              onPress={redrawComposite}
            />
          </>
        )}
        {outputs.warnings?.map(warning => (
          <Banner key={warning} kind="warning" message={warning} />
        ))}
        <Section title="Tap a position to retake it">
          <PositionGrid rows={GAZE_ROWS} {...gridProps} />
        </Section>
        <Section title="Head tilts, optional">
          <PositionGrid rows={[TILT_ROW]} {...gridProps} />
        </Section>
        <MethodRow method={NINE_GAZE_METHOD} />
      </ScrollColumn>
      <FooterColumn>
        <SaveResultButtons
          draft={
            composite.status === 'loaded'
              ? {
                  toolId: tool.id,
                  inputs: [],
                  outputs,
                  method: NINE_GAZE_METHOD,
                  temporaryImageUris: [composite.data],
                }
              : null
          }
          secondary={secondaryAction}
          onSaved={onSaved}
        />
      </FooterColumn>
    </Screen>
  );
}
