import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '../../components/ui/Grid';
import { Section } from '../../components/ui/Section';
import { SUBSPECIALTY_LABELS } from '../../core/catalog';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ToolList } from '../tools/ToolList';
import { FeaturedTile } from './FeaturedTile';
import { useForYouTools } from './useForYouTools';

const TILE_COUNT = 2;

export function ForYouSection(): ReactElement {
  const navigation = useRootNavigation();
  const { isWide, hasLargeText } = useWindowLayout();
  const { subspecialty, featuredTools } = useForYouTools();
  return (
    <View testID="for-you">
      <Section
        title={`For you · ${SUBSPECIALTY_LABELS[subspecialty]}`}
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('ForYou'),
        }}
      >
        <Grid columnCount={hasLargeText && !isWide ? 1 : TILE_COUNT}>
          {featuredTools.slice(0, TILE_COUNT).map(tool => (
            <FeaturedTile key={tool.id} tool={tool} />
          ))}
        </Grid>
        <ToolList tools={featuredTools.slice(TILE_COUNT)} />
      </Section>
    </View>
  );
}
