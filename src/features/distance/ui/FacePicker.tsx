import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Capture } from '../../../components/camera/CaptureScreen';
import { StillCard } from '../../../components/camera/StillCard';
import { Touchable } from '../../../components/ui/Touchable';
import type { Size } from '../../../core/math';
import {
  constrainRect,
  createCenteredRect,
  getPhotoRect,
  getRectCenter,
  type Segment,
} from '../../../core/photoGeometry';
import { convertToViewPoint, type Viewport } from '../../../core/photoViewport';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../theme';
import type { DetectedFace, PixelRect } from '../../../types/photo';

const SINGLE_FACE_ASPECT_RATIO = 2.6;

/** One face is shown by its eyes; several are all shown whole. */
function chooseVisibleRect({ photo, faces, guideRect }: Capture): PixelRect {
  const [face] = faces;
  if (faces.length > 1) {
    const edges = faces.flatMap(({ bounds }) => [
      bounds.y,
      bounds.y + bounds.height,
    ]);
    const span = Math.max(...edges) - Math.min(...edges);
    const height = Math.max(1.15 * span, photo.widthPx / 2);
    const y = Math.min(...edges) - (height - span) / 2;
    const rect = { ...getPhotoRect(photo), y };
    return constrainRect(
      { ...rect, height: Math.min(height, photo.heightPx) },
      photo,
    );
  }
  const { x } = getRectCenter(face?.bounds ?? guideRect);
  const y = face
    ? (face.rightEye.y + face.leftEye.y) / 2
    : getRectCenter(guideRect).y;
  const width = face ? 1.2 * face.bounds.width : photo.widthPx;
  return constrainRect(
    createCenteredRect({ x, y }, width, SINGLE_FACE_ASPECT_RATIO),
    photo,
  );
}

interface FacePickerProps {
  capture: Capture;
  selectedFace: DetectedFace | undefined;
  onSelect: (face: DetectedFace) => void;
  /** The length that is being measured. */
  segment: Segment | null;
}

/** The captured photo. With several faces in it, each is a target that selects the patient. */
export function FacePicker({
  capture,
  selectedFace,
  onSelect,
  segment,
}: FacePickerProps): ReactElement {
  const faces = [...capture.faces].sort((a, b) => a.bounds.x - b.bounds.x);

  function renderTargets(viewport: Viewport, size: Size): ReactElement[] {
    return faces.map((face, index) => {
      const { bounds } = face;
      const center = convertToViewPoint(getRectCenter(bounds), viewport, size);
      const width = Math.max(MIN_TOUCH_SIZE, bounds.width * viewport.dpPerPx);
      const height = Math.max(MIN_TOUCH_SIZE, bounds.height * viewport.dpPerPx);
      const left = center.x - width / 2;
      const top = center.y - height / 2;
      return (
        <Touchable
          key={index}
          role="radio"
          aria-label={`Face ${index + 1} from the left`}
          aria-checked={face === selectedFace}
          onPress={() => onSelect(face)}
          style={[
            styles.target,
            face === selectedFace && styles.selectedTarget,
            { left, top, width, height },
          ]}
        />
      );
    });
  }

  return (
    <StillCard
      label="The photo"
      photo={capture.photo}
      rect={chooseVisibleRect(capture)}
      points={segment ?? []}
      segments={segment ? [segment] : []}
      renderOverlay={faces.length > 1 ? renderTargets : undefined}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    borderRadius: radii.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.page,
  },
  selectedTarget: {
    borderWidth: 3,
    borderStyle: 'solid',
    borderColor: colors.gold,
  },
});
