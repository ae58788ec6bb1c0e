import type { Subspecialty } from '../../../types/records';
import { TOPICS, type Topic } from './topicCatalog';

export interface TopicGroup {
  subspecialty: Subspecialty;
  topics: readonly Topic[];
}

/** Groups the topics in catalogue order, with the group for `firstSubspecialty` moved to the front. */
export function groupTopics(firstSubspecialty: Subspecialty): TopicGroup[] {
  const subspecialties = new Set([
    firstSubspecialty,
    ...TOPICS.map(topic => topic.subspecialty),
  ]);
  return [...subspecialties].map(subspecialty => ({
    subspecialty,
    topics: TOPICS.filter(topic => topic.subspecialty === subspecialty),
  }));
}
