import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../core/math';
import { useBackAction } from '../../hooks/useBackAction';
import { useKeepAwake, useMaxBrightness } from '../../hooks/useDisplayHolds';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { TestDistance } from '../../hooks/useTestDistance';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { maxWidths, spacing } from '../../theme';
import type { LabeledValue, MethodSource } from '../../types/result';
import type { ToolDefinition } from '../../types/tool';
import { METHOD_TITLE, MethodSheet } from '../result/MethodSheet';
import { FavoriteButton } from '../tool/FavoriteButton';
import { ListRow } from '../ui/ListRow';
import { RoundButton } from '../ui/RoundButton';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { ActionBar, type BarAction } from './ActionBar';
import { DistanceField } from './DistanceField';
import { StimulusHeader } from './StimulusHeader';
import { StimulusPills } from './StimulusPills';

export interface StimulusFrameProps {
  tool: ToolDefinition;
  method: MethodSource;
  /** An exact colour from `core/`. It fills the whole screen. */
  backgroundColor: string;
  /** Dims the controls, for a dark stimulus. */
  isDark?: boolean;
  /** Up to three values that replace the title. */
  readings?: readonly LabeledValue[];
  /** For a true-size stimulus: adds the distance pill and field, and the "Not calibrated" badge. */
  distance?: TestDistance;
  distanceHint?: string;
  /** `hidden` leaves out "Measure distance", where a tool has no room for it. */
  cameraDistance?: 'enabled' | 'disabled' | 'hidden';
  forcesMaxBrightness?: boolean;
  pills?: ReactNode;
  /** Above the action bar. Keep its height constant, so that the target does not move. */
  controls?: ReactNode;
  actions?: readonly BarAction[];
  /** The settings sheet's content, under the distance field. */
  settings?: ReactNode;
  /** Drawn over the field and outside the `stimulus` view: messages and answer keys. */
  overlay?: ReactNode;
  onBack?: () => void;
  /** For a tool whose readings or controls depend on what fits. Must be a stable function. */
  onFieldSizeChange?: (fieldSize: Size) => void;
  /** Draws the patient's target in a field of whole dp. */
  renderStimulus: (fieldSize: Size) => ReactNode;
}

/** The screen around every stimulus. It keeps the display awake while it is in front. */
export function StimulusFrame(props: StimulusFrameProps): ReactElement {
  const {
    tool,
    method,
    distance,
    readings = [],
    actions = [],
    cameraDistance = 'enabled',
    onFieldSizeChange,
  } = props;
  const navigation = useRootNavigation();
  const goBack = useBackAction(props.onBack);
  const { isShort } = useWindowLayout();
  const [fieldSize, handleFieldLayout] = useLayoutSize();
  const [openSheet, setOpenSheet] = useState<'settings' | 'method' | null>(
    null,
  );
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  useLayoutEffect(() => {
    if (fieldSize) {
      onFieldSizeChange?.(fieldSize);
    }
  }, [fieldSize, onFieldSizeChange]);
  useKeepAwake();
  useMaxBrightness(props.forcesMaxBrightness ?? false);

  const openSettings = (): void => setOpenSheet('settings');
  const closeSheet = (name: typeof openSheet): void =>
    setOpenSheet(current => (current === name ? null : current));
  const measureDistance = (): void =>
    distance &&
    navigation.navigate('MeasureDistance', {
      toolId: tool.id,
      range: distance.range,
    });

  const measureActions: BarAction[] =
    distance && cameraDistance !== 'hidden'
      ? [
          {
            icon: 'resize-outline',
            label: 'Measure distance',
            shortLabel: 'Measure',
            onPress: measureDistance,
            isDisabled: cameraDistance === 'disabled',
          },
        ]
      : [];
  const hideAction: BarAction = {
    icon: 'expand-outline',
    label: 'Hide',
    onPress: () => setAreControlsHidden(true),
  };

  return (
    <Screen
      tone={props.isDark ? 'dim' : 'light'}
      backgroundColor={props.backgroundColor}
      hidesStatusBar={props.isDark || areControlsHidden}
    >
      {!areControlsHidden && (
        <StimulusHeader
          title={tool.title}
          readings={readings}
          onBack={goBack}
          onOpenSettings={openSettings}
          pills={
            (distance || props.pills) && (
              <>
                {distance && (
                  <StimulusPills
                    title={
                      readings.length > 0
                        ? (tool.shortTitle ?? tool.title)
                        : undefined
                    }
                    hasOtherPills={Boolean(props.pills)}
                    distance={distance}
                    onEditDistance={openSettings}
                    onMeasureDistance={
                      cameraDistance === 'enabled' ? measureDistance : undefined
                    }
                  />
                )}
                {props.pills}
              </>
            )
          }
        />
      )}
      <View style={styles.field}>
        <View
          testID="stimulus"
          onLayout={handleFieldLayout}
          style={styles.stimulus}
        >
          {fieldSize && props.renderStimulus(fieldSize)}
        </View>
        {props.overlay && <View style={styles.overlay}>{props.overlay}</View>}
        {areControlsHidden && (
          <View style={styles.restoreButton}>
            <RoundButton
              icon="contract-outline"
              label="Show controls"
              onPress={() => setAreControlsHidden(false)}
            />
          </View>
        )}
      </View>
      {!areControlsHidden && (
        <View style={[styles.footer, isShort && styles.shortFooter]}>
          {props.controls && (
            <View style={isShort && styles.shortFooterPart}>
              {props.controls}
            </View>
          )}
          <View style={isShort && styles.shortFooterPart}>
            <ActionBar actions={[...measureActions, ...actions, hideAction]} />
          </View>
        </View>
      )}
      <Sheet
        title="Test settings"
        isOpen={openSheet === 'settings'}
        onClose={() => closeSheet('settings')}
      >
        {distance && (
          <DistanceField
            distanceMm={distance.distanceMm}
            range={distance.range}
            onChange={distance.setDistanceMm}
            hint={props.distanceHint}
          />
        )}
        {props.settings}
        <RowGroup>
          <ListRow
            icon="book-outline"
            title={METHOD_TITLE}
            subtitle={method.name}
            onPress={() => setOpenSheet('method')}
          />
          <ListRow
            icon={tool.icon}
            title={tool.title}
            subtitle="Show in favourites"
            accessory={<FavoriteButton tool={tool} />}
          />
        </RowGroup>
      </Sheet>
      <MethodSheet
        method={method}
        isOpen={openSheet === 'method'}
        onClose={() => closeSheet('method')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  stimulus: { position: 'absolute', inset: 0, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  restoreButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
  },
  footer: {
    width: '100%',
    maxWidth: maxWidths.text,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  shortFooter: {
    maxWidth: maxWidths.grid,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  shortFooterPart: { flex: 1, maxWidth: maxWidths.dialog },
});
