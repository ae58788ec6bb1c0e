import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { SaveFailureBanner } from '../../components/ui/SaveFailureBanner';
import { Slider } from '../../components/ui/Slider';
import { Typography } from '../../components/ui/Typography';
import { layOutCard } from '../../core/cardLayout';
import {
  CARD_SIZE_MM,
  convertMmToDp,
  estimatePxPerMm,
  getPlausiblePxPerMmRange,
} from '../../core/displayScale';
import { formatDecimal } from '../../core/formatNumber';
import { createUuid } from '../../core/random';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisplayScale, useScreenInfo } from '../../hooks/useDisplayScale';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { saveCalibration } from '../../store/setupSlice';
import { useStoreDispatch } from '../../store/store';
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  maxWidths,
  radii,
  shadows,
  spacing,
} from '../../theme';
import type { ScreenCalibration } from '../../types/records';
import { CardOutline } from './CardOutline';

interface CardCalibrationProps {
  /** Replaces "Skip" with "Cancel", and is called after saving too. */
  onClose?: () => void;
}

export function CardCalibration({
  onClose,
}: CardCalibrationProps): ReactElement {
  const dispatch = useStoreDispatch();
  const screen = useScreenInfo();
  const scale = useDisplayScale();
  const window = useWindowLayout();
  const [areaSize, handleAreaLayout] = useLayoutSize();
  const [pxPerMm, setPxPerMm] = useState(scale.pxPerMm);
  const [showsRuler, setShowsRuler] = useState(false);
  const pxPerMmRange = getPlausiblePxPerMmRange(screen.pixelRatio);
  const isUpright = window.height >= window.width;
  // Decided from the starting size, so that the controls do not move under a finger on the slider.
  const cardHeight = convertMmToDp(
    isUpright ? CARD_SIZE_MM.longEdge : CARD_SIZE_MM.shortEdge,
    scale,
  );
  const { centerY, overlaidHeadingMargin, overlaidControlsMargin } = layOutCard(
    areaSize?.height ?? window.height,
    cardHeight,
    window.fontScale,
  );
  const isHeadingOverlaid = overlaidHeadingMargin !== null;
  const areControlsOverlaid = overlaidControlsMargin !== null;

  const save = useAsyncAction(async (method: ScreenCalibration['method']) => {
    const { deviceModel, pixelRatio, shortSideDp, longSideDp } = screen;
    await dispatch(
      saveCalibration({
        id: createUuid(),
        deviceModel,
        pixelRatio,
        shortSideDp,
        longSideDp,
        method,
        pxPerMm: method === 'card' ? pxPerMm : estimatePxPerMm(screen),
        updatedAt: new Date().toISOString(),
      }),
    ).unwrap();
    onClose?.();
  });

  return (
    <View
      testID="calibration-area"
      onLayout={handleAreaLayout}
      style={styles.area}
    >
      {areaSize && (
        <View style={StyleSheet.absoluteFill}>
          <CardOutline
            areaSize={{
              width: areaSize.width,
              height: Math.round(2 * centerY),
            }}
            dpPerMm={convertMmToDp(1, { ...scale, pxPerMm })}
            isUpright={isUpright}
            showsRuler={showsRuler}
            isOverlaid={isHeadingOverlaid}
          />
        </View>
      )}
      {isHeadingOverlaid && showsRuler ? (
        <View style={styles.rulerControls}>
          <Button label="Hide ruler" onPress={() => setShowsRuler(false)} />
        </View>
      ) : (
        <>
          <View
            testID="calibration-heading"
            style={[
              styles.panel,
              isHeadingOverlaid && [
                styles.overlaidHeading,
                { marginTop: overlaidHeadingMargin },
              ],
            ]}
          >
            <Typography
              variant={isHeadingOverlaid ? 'subtitle' : 'title'}
              role="heading"
              align={isHeadingOverlaid ? 'center' : undefined}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              Match a bank card
            </Typography>
            <Typography
              color="secondary"
              align={isHeadingOverlaid ? 'center' : undefined}
              maxFontSizeMultiplier={1.15}
            >
              Lay it on the screen and resize the outline.
            </Typography>
          </View>
          <View
            testID="calibration-controls"
            style={[
              styles.panel,
              styles.controls,
              areControlsOverlaid && [
                styles.overlaidControls,
                { marginBottom: overlaidControlsMargin },
              ],
            ]}
          >
            {save.hasFailed && <SaveFailureBanner />}
            <View style={styles.scaleRow}>
              <Typography
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={1.15}
              >
                {formatDecimal(pxPerMm, 2)} pixels per mm
              </Typography>
              <Button
                variant="text"
                label={showsRuler ? 'Hide ruler' : 'Show ruler'}
                onPress={() => setShowsRuler(!showsRuler)}
              />
            </View>
            <Slider
              label="card size"
              value={Math.round(pxPerMm * CARD_SIZE_MM.longEdge)}
              min={Math.ceil(pxPerMmRange.min * CARD_SIZE_MM.longEdge)}
              max={Math.floor(pxPerMmRange.max * CARD_SIZE_MM.longEdge)}
              step={1}
              hasStepButtons
              onChange={cardLengthPx =>
                setPxPerMm(cardLengthPx / CARD_SIZE_MM.longEdge)
              }
            />
            <ButtonRow
              primary={{
                label: 'It matches',
                onPress: () => save.run('card'),
                isBusy: save.isPending,
              }}
              secondary={
                onClose
                  ? { label: 'Cancel', onPress: onClose }
                  : { label: 'Skip', onPress: () => save.run('system') }
              }
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  panel: {
    width: '100%',
    maxWidth: maxWidths.form,
    paddingHorizontal: spacing.md,
  },
  controls: { gap: 6, paddingBottom: spacing.sm },
  scaleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  // On a small screen the other controls would cover the ruler.
  rulerControls: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxl,
  },
  overlaidHeading: { paddingHorizontal: spacing.xl },
  overlaidControls: {
    width: '86%',
    maxWidth: 300,
    paddingHorizontal: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
    ...shadows.small,
  },
});
