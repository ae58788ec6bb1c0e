import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CameraFrame } from '../../../components/camera/CameraFrame';
import { useCamera } from '../../../components/camera/useCamera';
import { ToolHeader } from '../../../components/tool/ToolHeader';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Screen } from '../../../components/ui/Screen';
import { useKeepAwake } from '../../../hooks/useDisplayHolds';
import type { ToolDefinition } from '../../../types/tool';
import { BLINK_RATE_METHOD } from '../core/blinkMethod';
import { CountingControls } from './CountingControls';
import type { BlinkCounter } from './useBlinkCounter';

interface CountingScreenProps {
  tool: ToolDefinition;
  counter: BlinkCounter;
  durationSeconds: number;
  onBack?: () => void;
}

/** It does not scroll, because a scroll would cancel a tap. */
export function CountingScreen({
  tool,
  onBack,
  ...controlProps
}: CountingScreenProps): ReactElement {
  useKeepAwake();
  return (
    <Screen>
      <ToolHeader tool={tool} onBack={onBack} />
      <Column width="form" style={styles.column}>
        <CountingControls {...controlProps} />
      </Column>
    </Screen>
  );
}

export function CameraCountingScreen({
  tool,
  onBack,
  onCloseCamera,
  ...controlProps
}: CountingScreenProps & { onCloseCamera: () => void }): ReactElement {
  const camera = useCamera('back');
  const { counter } = controlProps;
  // The tap target is hidden behind the problem's message, so blinks would be missed.
  const interruptCount = useEffectEvent(counter.interrupt);
  useEffect(() => {
    if (camera.problem) {
      interruptCount();
    }
  }, [camera.problem]);

  return (
    <CameraFrame
      title={tool.title}
      method={BLINK_RATE_METHOD}
      camera={camera}
      onBack={onBack}
      fallback={
        <Button
          variant="secondary"
          label="Count without the camera"
          onPress={onCloseCamera}
        />
      }
      bottomControls={<CountingControls {...controlProps} isCompact />}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
