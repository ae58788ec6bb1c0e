import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useToneColors } from '../../../components/ui/ToneContext';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import {
  getAspectRatio,
  POSITION_TEXTS,
  type PositionId,
  type PositionPhotos,
} from '../core/gazePositions';
import { GazeGlyph } from './GazeGlyph';

const COLUMN_COUNT = 3;

interface PositionGridProps {
  rows: readonly (readonly PositionId[])[];
  photos: PositionPhotos;
  selectedId?: PositionId;
  hasLabels?: boolean;
  onSelect: (id: PositionId) => void;
}

/** Each position's photo, or a diagram of it until it is taken. */
export function PositionGrid({
  rows,
  photos,
  selectedId,
  hasLabels,
  onSelect,
}: PositionGridProps): ReactElement {
  const tone = useToneColors();

  function renderCell(id: PositionId): ReactElement {
    const uri = photos[id];
    const isSelected = id === selectedId;
    const { label } = POSITION_TEXTS[id];
    return (
      <Touchable
        key={id}
        aria-label={`${uri ? 'Retake' : 'Take'} ${label.toLowerCase()}`}
        aria-selected={isSelected}
        onPress={() => onSelect(id)}
        style={styles.cell}
      >
        <View
          style={[
            styles.picture,
            { aspectRatio: getAspectRatio(id), backgroundColor: tone.well },
          ]}
        >
          {uri ? (
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          ) : (
            <GazeGlyph
              id={id}
              color={isSelected ? tone.accent : tone.secondary}
            />
          )}
          {isSelected && (
            <View style={[styles.outline, { borderColor: tone.accent }]} />
          )}
        </View>
        {hasLabels && (
          <Typography variant="micro" color="secondary" align="center">
            {label}
          </Typography>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: {
    width: `${100 / COLUMN_COUNT - 0.8}%`,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.sm,
    borderWidth: 2,
  },
});
