import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFavorite } from '../../hooks/useFavorite';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import type { ToolDefinition } from '../../types/tool';
import { Icon } from '../ui/Icon';
import { ToneContext, useToneColors } from '../ui/ToneContext';
import { Touchable } from '../ui/Touchable';

interface FavoriteButtonProps {
  tool: ToolDefinition;
  /** The round outline of a header button. */
  hasOutline?: boolean;
}

export function FavoriteButton({
  tool,
  hasOutline,
}: FavoriteButtonProps): ReactElement {
  const { isFavorite, toggleFavorite } = useFavorite(tool.id);
  const { secondary, border } = useToneColors();
  const activeColor =
    useContext(ToneContext) === 'light' ? colors.goldDeep : colors.gold;
  return (
    <Touchable
      aria-label={
        isFavorite
          ? `Remove ${tool.title} from favourites`
          : `Add ${tool.title} to favourites`
      }
      onPress={toggleFavorite}
      style={[
        styles.button,
        hasOutline && [styles.outline, { borderColor: border }],
      ]}
    >
      <Icon
        source={isFavorite ? 'star' : 'star-outline'}
        size={20}
        color={isFavorite ? activeColor : secondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 1, borderRadius: radii.round },
});
