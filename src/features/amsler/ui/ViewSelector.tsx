import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { useToneColors } from '../../../components/ui/ToneContext';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';
import type { IconDrawing } from '../../../types/icon';
import {
  QUADRANT_LABELS,
  QUADRANT_SIGNS,
  QUADRANTS,
  type GridView,
} from '../core/gridLayout';

const OUTLINE_PATH = 'M3 3h18v18H3ZM12 3v18M3 12h18';

const VIEW_OPTIONS: readonly {
  view: GridView;
  label: string;
  icon: IconDrawing;
}[] = [
  ...QUADRANTS.map(quadrant => {
    const { x, y } = QUADRANT_SIGNS[quadrant];
    return {
      view: quadrant,
      label: `${QUADRANT_LABELS[quadrant]} quadrant`,
      icon: {
        strokePath: OUTLINE_PATH,
        fillPath: `M12 12h${9 * x}v${9 * y}H12Z`,
      },
    };
  }),
  {
    view: 'fitted',
    label: 'Whole grid, fitted',
    icon: {
      strokePath:
        'M3 3h18v18H3ZM7.5 3v18M12 3v18M16.5 3v18M3 7.5h18M3 12h18M3 16.5h18',
    },
  },
];

interface ViewSelectorProps {
  value: GridView;
  onChange: (view: GridView) => void;
}

/** For a screen that is too small for the 10 cm grid: one true-size quadrant, or the whole grid fitted. */
export function ViewSelector({
  value,
  onChange,
}: ViewSelectorProps): ReactElement {
  const tone = useToneColors();
  return (
    <View
      role="radiogroup"
      aria-label="Part of the grid"
      style={[styles.track, { backgroundColor: tone.well }]}
    >
      {VIEW_OPTIONS.map(({ view, label, icon }) => (
        <Touchable
          key={view}
          role="radio"
          aria-label={label}
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={[
            styles.option,
            view === value && { backgroundColor: tone.accent },
          ]}
        >
          <Icon
            source={icon}
            color={view === value ? tone.onAccent : tone.accent}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round },
  option: {
    width: 54,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
