import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '../../../components/ui/Column';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Slider } from '../../../components/ui/Slider';
import { Typography } from '../../../components/ui/Typography';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { BAR_FONT_SCALE_LIMIT, spacing } from '../../../theme';
import type { TopicContent } from '../core/picture';

const SEVERITY_NAMES = ['Mild', 'Moderate', 'Severe'];

interface TopicPanelProps {
  content: TopicContent;
  viewIndex: number;
  severity: number;
  onViewChange: (viewIndex: number) => void;
  onSeverityChange: (severity: number) => void;
}

export function TopicPanel({
  content,
  viewIndex,
  severity,
  onViewChange,
  onSeverityChange,
}: TopicPanelProps): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  return (
    <ScrollColumn style={styles.panel}>
      <SegmentedControl
        label="View"
        options={content.views.map(({ name }, index) => ({
          value: index,
          label: name,
        }))}
        value={viewIndex}
        onChange={onViewChange}
      />
      {content.views[viewIndex]?.hasSeverity && (
        <View style={styles.severityRow}>
          <Typography
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            Mild
          </Typography>
          <View style={styles.slider}>
            <Slider
              label="Severity"
              value={severity}
              min={0}
              max={1}
              step={0.05}
              valueText={SEVERITY_NAMES[Math.round(2 * severity)]}
              onChange={onSeverityChange}
            />
          </View>
          <Typography
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            Severe
          </Typography>
        </View>
      )}
      <Typography
        style={[styles.caption, isWide && !isShort && styles.tabletCaption]}
      >
        {content.caption}
      </Typography>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.sm },
  severityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  caption: { marginTop: spacing.sm },
  // The patient reads a tablet from further away.
  tabletCaption: { fontSize: 20, lineHeight: 28 },
});
