import { requireDefined } from '../../../core/requireDefined';
import type { Shapes } from './drawing/shapes';
import { BACKGROUND, DEFAULT_SEVERITY } from './picture';
import type { TopicId } from './topicCatalog';
import { TOPIC_CONTENTS } from './topicContents';

const thumbnailCache = new Map<TopicId, Shapes>();

/** Cached, because the gallery mounts a card again each time it scrolls into view. */
export function getThumbnailShapes(topicId: TopicId): Shapes {
  const { views, thumbnailViewIndex } = TOPIC_CONTENTS[topicId];
  const shapes = thumbnailCache.get(topicId) ?? [
    BACKGROUND,
    requireDefined(views[thumbnailViewIndex], 'thumbnail view').draw(
      DEFAULT_SEVERITY,
    ).shapes,
  ];
  thumbnailCache.set(topicId, shapes);
  return shapes;
}
