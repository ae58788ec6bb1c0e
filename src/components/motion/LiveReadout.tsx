import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '../../core/math';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { BAR_FONT_SCALE_LIMIT, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { useToneColors } from '../ui/ToneContext';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export interface LiveReading {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  /** A line under the value, such as the side. */
  detail?: string;
  isEmphasized?: boolean;
  /** Makes the cell a button that edits the value. */
  onEdit?: () => void;
}

const NARROW_WINDOW_MAX_WIDTH = 360;
/** At the default text size. */
const ONE_ROW_MIN_WIDTH = 310;

function ReadingCell({
  label,
  value,
  detail,
  isEmphasized,
  onEdit,
}: LiveReading): ReactElement {
  const isNarrow = useWindowLayout().width < NARROW_WINDOW_MAX_WIDTH;
  const captionVariant = isNarrow ? 'micro' : 'caption';
  const content = (
    <>
      <View style={styles.label}>
        <Typography variant={captionVariant} color="secondary">
          {label}
        </Typography>
        {onEdit && <Icon source="pencil" size={11} />}
      </View>
      <Typography
        variant={isNarrow ? 'subtitle' : 'title'}
        color={isEmphasized ? 'accent' : 'text'}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {value ?? '–'}
      </Typography>
      {detail && (
        <Typography variant={captionVariant} color="accent" align="center">
          {detail}
        </Typography>
      )}
    </>
  );
  const cellProps = {
    'aria-label': `${label}: ${[value, detail].join(' ').trim() || 'none'}`,
    style: styles.cell,
  };
  return onEdit ? (
    <Touchable {...cellProps} onPress={() => onEdit()}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...cellProps}>
      {content}
    </View>
  );
}

/** A row of large, changing values, readable at arm's length. */
export function LiveReadout({
  readings,
}: {
  readings: readonly LiveReading[];
}): ReactElement {
  const { surface, border: borderColor } = useToneColors();
  const { width, fontScale, hasLargeText } = useWindowLayout();
  const fitsOneRow = !hasLargeText && width / fontScale >= ONE_ROW_MIN_WIDTH;
  const rows = splitIntoChunks(readings, fitsOneRow ? readings.length : 2);
  return (
    <View style={[styles.panel, { backgroundColor: surface, borderColor }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((reading, index) => (
            <View
              key={reading.label}
              style={[styles.column, index > 0 && styles.rule, { borderColor }]}
            >
              <ReadingCell {...reading} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  rule: { borderLeftWidth: 1 },
  cell: { minHeight: 44, alignItems: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
