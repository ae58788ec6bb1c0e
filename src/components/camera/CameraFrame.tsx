import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../core/math';
import { useKeepAwake } from '../../hooks/useDisplayHolds';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { CameraViewProps } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import type { MethodSource } from '../../types/result';
import { LoadingView } from '../ui/LoadingView';
import { Screen } from '../ui/Screen';
import { CameraProblemView } from './CameraProblemView';
import { MethodHeader } from './MethodHeader';
import { PictureLayout } from './PictureLayout';
import type { CameraSession } from './useCamera';

interface CameraFrameProps {
  title: string;
  method: MethodSource;
  camera: CameraSession;
  resizeMode?: CameraViewProps['resizeMode'];
  /** Above the picture; beside it in landscape. */
  topControls?: ReactNode;
  /** Below the picture; beside it in landscape. */
  bottomControls?: ReactNode;
  /** Shown with the denied, absent and failed states: the way to go on without a camera. */
  fallback?: ReactNode;
  /** Draws guides over the picture, whose view has `size`. */
  renderOverlay?: (size: Size) => ReactNode;
  onPictureLayout?: (event: LayoutChangeEvent) => void;
  onBack?: () => void;
}

/** The screen around every camera view, with its permission, no-device and error states. */
export function CameraFrame({
  title,
  method,
  camera,
  resizeMode = 'cover',
  topControls,
  bottomControls,
  fallback,
  renderOverlay,
  onPictureLayout,
  onBack,
}: CameraFrameProps): ReactElement {
  const { View: CameraView } = useServices().camera;
  const [size, handleLayout] = useLayoutSize();
  useKeepAwake(camera.problem === null);

  return (
    <Screen
      tone={camera.problem ? 'light' : 'dark'}
      avoidsKeyboard={camera.problem !== null}
    >
      <MethodHeader title={title} method={method} onBack={onBack} />
      {camera.problem ? (
        <CameraProblemView problem={camera.problem} onRetry={camera.retry}>
          {fallback}
        </CameraProblemView>
      ) : (
        <PictureLayout
          testID="camera-view"
          onPictureLayout={event => {
            handleLayout(event);
            onPictureLayout?.(event);
          }}
          topControls={topControls}
          bottomControls={bottomControls}
        >
          {camera.viewProps ? (
            <CameraView {...camera.viewProps} resizeMode={resizeMode} />
          ) : (
            <LoadingView />
          )}
          {size && <View style={styles.overlay}>{renderOverlay?.(size)}</View>}
        </PictureLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
