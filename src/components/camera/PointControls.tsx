import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translateByDp } from '../../core/photoViewport';
import type { PixelPoint } from '../../types/photo';
import { RoundButton } from '../ui/RoundButton';
import type { ViewportControl } from './useViewport';

const ZOOM_FACTOR = 1.6;

const ZOOM_ACTIONS = [
  { icon: 'remove', label: 'Zoom out', factor: 1 / ZOOM_FACTOR },
  { icon: 'add', label: 'Zoom in', factor: ZOOM_FACTOR },
] as const;

const MOVE_ACTIONS = [
  { icon: 'arrow-back', label: 'Move the point left', x: -1, y: 0 },
  { icon: 'arrow-up', label: 'Move the point up', x: 0, y: -1 },
  { icon: 'arrow-down', label: 'Move the point down', x: 0, y: 1 },
  { icon: 'arrow-forward', label: 'Move the point right', x: 1, y: 0 },
] as const;

interface PointControlsProps {
  control: ViewportControl;
  activePoint: PixelPoint | null;
  onChange: (point: PixelPoint) => void;
}

/** Buttons that zoom, and move the point by 1 dp. With no point yet they act on the view's centre. */
export function PointControls({
  control: { viewport, zoom },
  activePoint,
  onChange,
}: PointControlsProps): ReactElement {
  const anchor = activePoint ?? viewport.center;
  return (
    <View style={styles.row}>
      <View style={styles.group}>
        {ZOOM_ACTIONS.map(({ factor, ...button }) => (
          <RoundButton
            key={button.label}
            {...button}
            onPress={() => zoom(factor, anchor)}
          />
        ))}
      </View>
      <View style={styles.group}>
        {MOVE_ACTIONS.map(({ x, y, ...button }) => (
          <RoundButton
            key={button.label}
            {...button}
            onPress={() =>
              onChange(translateByDp(anchor, { x, y }, viewport.dpPerPx))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: 3 },
});
