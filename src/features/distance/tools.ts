import type { ToolDefinition } from '../../types/tool';

export const DISTANCE_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'distance-meter',
    title: 'Testing distance',
    shortTitle: 'Distance',
    summary: 'Camera to eyes, from a photo',
    category: 'camera',
    kind: 'camera',
    subspecialties: ['general', 'pediatrics'],
    keywords: [
      'measure',
      'working distance',
      'reading distance',
      'viewing distance',
      'tape',
      'meter',
    ],
    icon: {
      strokePath:
        'M3.5 5h2a1.5 1.5 0 0 1 1.5 1.5v6A1.5 1.5 0 0 1 5.5 14h-2A1.5 1.5 0 0 1 2 12.5v-6A1.5 1.5 0 0 1 3.5 5ZM11 9.5q5.5-7 11 0q-5.5 7-11 0ZM4.5 19h12M4.5 17v4M16.5 17v4',
      fillPath: 'M14.8 9.5a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0-3.4 0Z',
    },
    loadScreen: () => import('./ui/DistanceMeterScreen'),
  },
];
