import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ControlCaption } from '../../../components/stimulus/ControlCaption';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { listOptions } from '../../../components/ui/option';
import { formatDistance } from '../../../core/distance';
import { EYE_OPTIONS } from '../../../core/eye';
import { useDistanceUnit } from '../../../hooks/usePreference';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../theme';
import type { DistanceUnit } from '../../../types/distance';
import type { Eye } from '../../../types/records';
import {
  calculateOneDegreeDistanceMm,
  QUADRANT_LABELS,
  type GridLayout,
  type GridView,
} from '../core/gridLayout';
import { MARK_LABELS, type MarkKind } from '../core/marks';
import { ViewSelector } from './ViewSelector';

/** Under this window width, the eye and mark chips fit one row only with abbreviated eyes. */
const FULL_LABELS_MIN_WIDTH = 385;
const SHORT_EYE_OPTIONS = listOptions<Eye>({ right: 'RE', left: 'LE' });

interface AmslerControlsProps {
  layout: GridLayout | null;
  hasViewChoice: boolean;
  onChangeView: (view: GridView) => void;
  eye: Eye | null;
  onChangeEye: (eye: Eye) => void;
  markKind: MarkKind;
  onChangeMarkKind: (kind: MarkKind) => void;
}

function describeLayout(
  { view, cellMm }: GridLayout,
  unit: DistanceUnit,
  isLandscapePhone: boolean,
): string {
  if (view === 'fitted') {
    const distanceMm =
      10 * Math.round(calculateOneDegreeDistanceMm(cellMm) / 10);
    const distanceText = formatDistance(distanceMm, unit);
    return isLandscapePhone
      ? `1° cells at ${distanceText}. Turn upright for true size.`
      : `Reduced to fit. Cells are 1° at ${distanceText}.`;
  }
  return view === 'full'
    ? 'Whole grid at true size'
    : `${QUADRANT_LABELS[view]} quarter at true size`;
}

export function AmslerControls({
  layout,
  hasViewChoice,
  onChangeView,
  eye,
  onChangeEye,
  markKind,
  onChangeMarkKind,
}: AmslerControlsProps): ReactElement {
  const unit = useDistanceUnit();
  const { width, isShort } = useWindowLayout();
  return (
    <View style={styles.controls}>
      <ControlCaption>
        {layout ? describeLayout(layout, unit, isShort) : ' '}
      </ControlCaption>
      {layout && hasViewChoice && (
        <ViewSelector value={layout.view} onChange={onChangeView} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.choices}
      >
        <ChipGroup
          label="Eye"
          options={
            width < FULL_LABELS_MIN_WIDTH ? SHORT_EYE_OPTIONS : EYE_OPTIONS
          }
          value={eye}
          onChange={onChangeEye}
        />
        {eye ? (
          <ChipGroup
            label="Mark as"
            options={listOptions(MARK_LABELS)}
            value={markKind}
            onChange={onChangeMarkKind}
          />
        ) : (
          <ControlCaption>Choose an eye to draw</ControlCaption>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.xs },
  scroll: { alignSelf: 'stretch', flexGrow: 0 },
  choices: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
});
