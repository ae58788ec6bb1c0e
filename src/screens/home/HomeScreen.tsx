import { useState, type ReactElement } from 'react';

import { ScrollColumn } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { Section } from '../../components/ui/Section';
import { CategoryGrid } from '../tools/CategoryGrid';
import { SearchResults } from '../tools/SearchResults';
import { FavoritesSection } from './FavoritesSection';
import { ForYouSection } from './ForYouSection';
import { HomeHeader } from './HomeHeader';
import { RecentSection } from './RecentSection';

export function HomeScreen(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen isTab avoidsKeyboard>
      <HomeHeader />
      <ScrollColumn width="grid">
        <SearchField
          label="Search tools"
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() === '' ? (
          <>
            <ForYouSection />
            <FavoritesSection />
            <RecentSection />
            <Section title="All categories">
              <CategoryGrid />
            </Section>
          </>
        ) : (
          <SearchResults query={query} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
