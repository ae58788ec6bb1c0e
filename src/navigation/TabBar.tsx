import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from '../components/ui/Icon';
import { Typography } from '../components/ui/Typography';
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  fonts,
  maxWidths,
  radii,
  spacing,
} from '../theme';
import type { TabParamList } from '../types/routes';

const TAB_ICONS = {
  Home: 'home',
  Tools: 'grid',
  Saved: 'bookmark',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.88))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Animated.View style={[styles.tabContent, pressStyle]}>
        <Icon
          source={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        />
        <Typography
          variant="micro"
          color="accent"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={isSelected && styles.selectedLabel}
        >
          {name}
        </Typography>
      </Animated.View>
    </Pressable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tabs: { width: '100%', maxWidth: maxWidths.form, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  tabContent: { alignItems: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  selectedLabel: { fontFamily: fonts.bold },
});
