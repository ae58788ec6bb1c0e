import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '../../components/ui/Grid';
import { IconWell } from '../../components/ui/IconWell';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { clamp } from '../../core/math';
import { useOpenTool, useRootNavigation } from '../../hooks/useRootNavigation';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, radii, spacing } from '../../theme';
import { useFavoriteTools } from './useFavoriteTools';

const MIN_TILE_WIDTH = 93;

export function FavoritesSection(): ReactElement {
  const navigation = useRootNavigation();
  const openTool = useOpenTool();
  const { width, fontScale } = useWindowLayout();
  const tools = useFavoriteTools();
  const reorderAction = {
    label: 'Reorder',
    onPress: () => navigation.navigate('ReorderFavorites'),
  };
  return (
    <View testID="favorites">
      <Section
        title="Favourites"
        action={tools.length > 1 ? reorderAction : undefined}
      >
        {tools.length === 0 ? (
          <RowGroup>
            <ListRow
              icon="star-outline"
              title="No favourites yet"
              subtitle="Tap the star on any tool to keep it here."
            />
          </RowGroup>
        ) : (
          <Grid
            columnCount={clamp(
              Math.floor(width / (MIN_TILE_WIDTH * fontScale)),
              2,
              6,
            )}
          >
            {tools.map(tool => (
              <Touchable
                key={tool.id}
                aria-label={tool.title}
                onPress={() => openTool(tool.id)}
                style={styles.tile}
              >
                <IconWell icon={tool.icon} />
                <Typography variant="micro" align="center">
                  {tool.shortTitle ?? tool.title}
                </Typography>
              </Touchable>
            ))}
          </Grid>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
