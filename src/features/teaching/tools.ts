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
        'M4 3H20Q22 3 22 5V15Q22 17 20 17H4Q2 17 2 15V5Q2 3 4 3ZM9.5 17L7.5 22M14.5 17L16.5 22M5.5 10Q12 2.8 18.5 10Q12 17.2 5.5 10Z',
      fillPath: 'M10 10A2 2 0 0 1 14 10A2 2 0 0 1 10 10Z',
    },
    searchEntries: TOPICS.map(({ id, title, keywords }) => ({
      title,
      keywords: [keywords],
      params: { topicId: id },
    })),
    loadScreen: () => import('./ui/TeachingScreen'),
  },
];
