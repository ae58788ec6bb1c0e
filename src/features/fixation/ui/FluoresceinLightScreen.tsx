import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MethodSheet } from '../../../components/result/MethodSheet';
import { ActionBar } from '../../../components/stimulus/ActionBar';
import { listOptions } from '../../../components/ui/option';
import { Pill } from '../../../components/ui/Pill';
import { Screen } from '../../../components/ui/Screen';
import { useKeepAwake, useMaxBrightness } from '../../../hooks/useDisplayHolds';
import { useFavorite } from '../../../hooks/useFavorite';
import { usePreference } from '../../../hooks/usePreference';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Preference } from '../../../store/preferenceDefinitions';
import { maxWidths, spacing } from '../../../theme';
import type { ToolScreenProps } from '../../../types/tool';
import { BLUE_LIGHT_COLORS, type BlueLight } from '../core/fluorescein';
import { FLUORESCEIN_LIGHT_METHOD } from '../core/methods';

const BLUE_LIGHT: Preference<BlueLight> = {
  key: 'fluoresceinLight',
  schema: z.enum(['cobalt', 'pure']),
  defaultValue: 'cobalt',
};

const LIGHT_OPTIONS = listOptions<BlueLight>({
  cobalt: 'Cobalt',
  pure: 'Pure blue',
});

const CONTROLS_TIMEOUT_MS = 5000;

/** It does not use StimulusFrame, whose permanent controls would add light that is not blue. */
export default function FluoresceinLightScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const navigation = useRootNavigation();
  const { isFavorite, toggleFavorite } = useFavorite(tool.id);
  const [light, setLight] = usePreference(BLUE_LIGHT);
  const [areControlsShown, setAreControlsShown] = useState(true);
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  useKeepAwake();
  // The method sheet is white, and would dazzle in a dark room.
  useMaxBrightness(!isMethodOpen);
  useLayoutEffect(
    () =>
      navigation.setOptions({
        autoHideHomeIndicator: true,
        navigationBarHidden: true,
      }),
    [navigation],
  );
  // A change of `light` or `isFavorite` restarts the timeout.
  useEffect(() => {
    if (!areControlsShown || isMethodOpen) {
      return undefined;
    }
    const timer = setTimeout(
      () => setAreControlsShown(false),
      CONTROLS_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [areControlsShown, isMethodOpen, light, isFavorite]);

  return (
    <Screen
      tone="dim"
      backgroundColor={BLUE_LIGHT_COLORS[light]}
      hidesStatusBar
    >
      <Pressable
        testID="stimulus"
        role="button"
        aria-label="Exit the blue light"
        accessibilityActions={[{ name: 'longpress', label: 'Show options' }]}
        onAccessibilityAction={() => setAreControlsShown(true)}
        onPress={() => navigation.goBack()}
        onLongPress={() => setAreControlsShown(true)}
        style={[styles.light, { backgroundColor: BLUE_LIGHT_COLORS[light] }]}
      />
      {areControlsShown && (
        <View style={styles.controls}>
          <View style={styles.hint}>
            <Pill label="Tap to exit · hold for options" />
          </View>
          <ActionBar
            actions={[
              ...LIGHT_OPTIONS.map(({ value, label }) => ({
                icon:
                  value === 'pure'
                    ? ('water' as const)
                    : ('water-outline' as const),
                label,
                isActive: value === light,
                onPress: () => setLight(value),
              })),
              {
                icon: isFavorite ? 'star' : 'star-outline',
                label: isFavorite ? 'Unfavourite' : 'Favourite',
                onPress: toggleFavorite,
              },
              {
                icon: 'book-outline',
                label: 'Method',
                onPress: () => setIsMethodOpen(true),
              },
            ]}
          />
        </View>
      )}
      <MethodSheet
        method={FLUORESCEIN_LIGHT_METHOD}
        isOpen={isMethodOpen}
        onClose={() => setIsMethodOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  light: { position: 'absolute', inset: 0 },
  controls: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    alignSelf: 'center',
    marginTop: 'auto',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'center', pointerEvents: 'none' },
});
