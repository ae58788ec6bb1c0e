import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import type { IconSource } from '../../types/icon';
import { Icon } from './Icon';
import { useToneColors } from './ToneContext';

interface IconWellProps {
  icon: IconSource;
  size?: number;
  isDestructive?: boolean;
}

export function IconWell({
  icon,
  size = 44,
  isDestructive,
}: IconWellProps): ReactElement {
  const { well } = useToneColors();
  const backgroundColor = isDestructive ? colors.errorSurface : well;
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor }]}>
      <Icon
        source={icon}
        size={Math.round(size * 0.52)}
        color={isDestructive ? colors.error : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
