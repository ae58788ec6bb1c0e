import type { ToolDefinition } from '../../types/tool';
import { TOPICS } from './core/topicCatalog';

export const TEACHING_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'patient-education',
    title: 'Patient teaching',
    shortTitle: 'Teaching',
    summary: 'Pictures to explain a condition',
    category: 'teaching',
    kind: 'media',
    subspecialties: [
      'general',
      'cataract',
      'cornea',
      'glaucoma',
      'retina',
      'pediatrics',
      'strabismus',
      'oculoplastics',
    ],
    keywords: [
      'education',
      'gallery',
      'images',
      'illustrations',
      'diagrams',
      'leaflet',
    ],
    icon: {
      strokePath:
        'M5.6 7.7A8 8 0 0 1 20.3 12.4L22.5 13.4M21.4 16.6L19.2 15.8A8 8 0 0 1 5.6 16.3C1.6 14.5 1.6 9.5 5.6 7.7ZM5.6 7.7V9.8M5.6 16.3V14.2M12.5 10.3L17 12L12.5 13.7',
      fillPath:
        'M8.7 8.4C10.9 9.8 10.9 14.2 8.7 15.6C6.9 14.2 6.9 9.8 8.7 8.4Z',
    },
    searchEntries: TOPICS.map(({ id, title, keywords }) => ({
      title,
      keywords: [keywords],
      params: { topicId: id },
    })),
    loadScreen: () => import('./ui/TeachingScreen'),
  },
];
