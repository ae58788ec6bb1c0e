import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '../../core/math';
import { useKeepAwake } from '../../hooks/useDisplayHolds';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { CameraViewProps } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { maxWidths, spacing } from '../../theme';
import type { MethodSource } from '../../types/result';
import { METHOD_TITLE, MethodSheet } from '../result/MethodSheet';
import { LoadingView } from '../ui/LoadingView';
import { RoundButton } from '../ui/RoundButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CameraProblemView } from './CameraProblemView';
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
  onBack,
}: CameraFrameProps): ReactElement {
  const { View: CameraView } = useServices().camera;
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  const [size, handleLayout] = useLayoutSize();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  useKeepAwake(camera.problem === null);

  const header = (
    <ScreenHeader
      title={title}
      onBack={onBack}
      action={
        <RoundButton
          icon="information-circle-outline"
          label={METHOD_TITLE}
          onPress={() => setIsMethodOpen(true)}
        />
      }
    />
  );

  return (
    <Screen
      tone={camera.problem ? 'light' : 'dark'}
      avoidsKeyboard={camera.problem !== null}
    >
      {header}
      {camera.problem ? (
        <CameraProblemView problem={camera.problem} onRetry={camera.retry}>
          {fallback}
        </CameraProblemView>
      ) : (
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          {!isLandscape && topControls && (
            <View style={styles.controls}>{topControls}</View>
          )}
          <View
            testID="camera-view"
            onLayout={handleLayout}
            style={styles.picture}
          >
            {camera.viewProps ? (
              <CameraView {...camera.viewProps} resizeMode={resizeMode} />
            ) : (
              <LoadingView />
            )}
            {size && (
              <View style={styles.overlay}>{renderOverlay?.(size)}</View>
            )}
          </View>
          <ScrollView
            style={isLandscape ? styles.sidePanel : styles.bottomPanel}
            contentContainerStyle={[styles.controls, styles.panelContent]}
          >
            {isLandscape && topControls}
            {bottomControls}
          </ScrollView>
        </View>
      )}
      <MethodSheet
        method={method}
        isOpen={isMethodOpen}
        onClose={() => setIsMethodOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  controls: {
    width: '100%',
    maxWidth: maxWidths.form,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
  bottomPanel: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: 350, maxWidth: '55%' },
});
