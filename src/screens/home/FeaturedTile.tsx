import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '../../components/tool/FavoriteButton';
import { EspressoCard } from '../../components/ui/EspressoCard';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { useOpenTool } from '../../hooks/useRootNavigation';
import { spacing } from '../../theme';
import type { ToolDefinition } from '../../types/tool';

export function FeaturedTile({ tool }: { tool: ToolDefinition }): ReactElement {
  const openTool = useOpenTool();
  return (
    <EspressoCard style={styles.tile}>
      <Touchable
        aria-label={tool.title}
        accessibilityHint={tool.summary}
        onPress={() => openTool(tool.id)}
        style={styles.content}
      >
        <Icon source={tool.icon} size={40} />
        <View>
          <Typography variant="bodyStrong">{tool.title}</Typography>
          <Typography variant="caption" color="secondary">
            {tool.summary}
          </Typography>
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton tool={tool} />
      </View>
    </EspressoCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1, minHeight: 128, gap: spacing.md, padding: 14 },
  favorite: { position: 'absolute', top: 2, right: 2 },
});
