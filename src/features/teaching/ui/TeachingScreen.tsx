import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolHeader } from '../../../components/tool/ToolHeader';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Screen } from '../../../components/ui/Screen';
import { SUBSPECIALTY_LABELS } from '../../../core/catalog';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStoreSelector } from '../../../store/store';
import { maxWidths, spacing } from '../../../theme';
import type { Subspecialty } from '../../../types/records';
import type { ToolScreenProps } from '../../../types/tool';
import { TOPICS } from '../core/topicCatalog';
import { groupTopics } from '../core/topicOrder';
import { TopicGallery } from './TopicGallery';
import { TopicViewer } from './TopicViewer';

export default function TeachingScreen({
  tool,
  params,
}: ToolScreenProps): ReactElement {
  const ownSubspecialty = useStoreSelector(
    state => state.setup.profile?.subspecialty ?? 'general',
  );
  const groups = useMemo(() => groupTopics(ownSubspecialty), [ownSubspecialty]);
  const [filter, setFilter] = useState<Subspecialty | 'all'>('all');
  const [openTopic, setOpenTopic] = useState(
    TOPICS.find(({ id }) => id === params.topicId),
  );
  // A topic that search opens draws no thumbnails behind it. Once shown, the gallery stays mounted and keeps its scroll offset.
  const [isGalleryMounted, setIsGalleryMounted] = useState(
    openTopic === undefined,
  );
  const [gallerySize, handleGalleryLayout] = useLayoutSize();

  function closeViewer(): void {
    setOpenTopic(undefined);
    setIsGalleryMounted(true);
  }

  useAndroidBack(openTopic !== undefined, closeViewer);

  return (
    <Screen>
      <View style={styles.fill}>
        {isGalleryMounted && (
          <View aria-hidden={openTopic !== undefined} style={styles.fill}>
            <ToolHeader tool={tool} />
            <View
              testID="teaching-gallery"
              onLayout={handleGalleryLayout}
              style={styles.gallery}
            >
              <View style={styles.filters}>
                <ChipGroup
                  label="Subspecialty"
                  isScrollable
                  options={[
                    { value: 'all', label: 'All' },
                    ...groups.map(({ subspecialty }) => ({
                      value: subspecialty,
                      label: SUBSPECIALTY_LABELS[subspecialty],
                    })),
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </View>
              {gallerySize && (
                <TopicGallery
                  key={filter}
                  groups={groups.filter(
                    ({ subspecialty }) =>
                      filter === 'all' || subspecialty === filter,
                  )}
                  width={gallerySize.width}
                  onOpen={setOpenTopic}
                />
              )}
            </View>
          </View>
        )}
        {openTopic && (
          <TopicViewer
            topic={openTopic}
            topics={groups.flatMap(({ topics }) => topics)}
            onTopicChange={setOpenTopic}
            onClose={closeViewer}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gallery: {
    flex: 1,
    width: '100%',
    maxWidth: maxWidths.grid,
    alignSelf: 'center',
  },
  filters: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
