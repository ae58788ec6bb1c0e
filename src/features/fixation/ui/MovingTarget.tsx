import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../../core/math';
import type { Character } from '../core/characters/character';
import { sampleTrack } from '../core/keyframes';
import {
  calculateTargetSizeDp,
  PLAYBACK_RATES,
  TARGET_PATHS,
} from '../core/targetPath';
import { CharacterView } from './CharacterView';
import type { TargetSettings } from './TargetSettingsForm';
import { useStimulusClock } from './useStimulusClock';

interface MovingTargetProps {
  character: Character;
  settings: TargetSettings;
  fieldSize: Size;
  isPaused: boolean;
  onPress: () => void;
}

export function MovingTarget({
  character,
  settings: { size, speed, pathId },
  fieldSize,
  isPaused,
  onPress,
}: MovingTargetProps): ReactElement {
  const timeS = useStimulusClock(!isPaused, PLAYBACK_RATES[speed]);
  const sizeDp = calculateTargetSizeDp(fieldSize, size, pathId);
  const path = TARGET_PATHS[pathId];
  const reachX = (fieldSize.width - sizeDp) / 2;
  const reachY = (fieldSize.height - sizeDp) / 2;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: reachX * sampleTrack(path.x, timeS.get()) },
      { translateY: reachY * sampleTrack(path.y, timeS.get()) },
    ],
  }));
  return (
    <Pressable
      role="button"
      aria-label={character.name}
      accessibilityHint="Shows the next character"
      onPress={onPress}
      style={styles.field}
    >
      <Animated.View
        testID="target"
        style={[{ width: sizeDp, height: sizeDp }, animatedStyle]}
      >
        <CharacterView
          key={character.id}
          part={character.root}
          sizeDp={sizeDp}
          timeS={timeS}
        />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
