import type { ToolDefinition } from '../../types/tool';

export const HEAD_POSTURE_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'head-posture',
    title: 'Head posture',
    summary: 'Tilt, turn and chin angle',
    category: 'camera',
    kind: 'camera',
    subspecialties: ['strabismus', 'pediatrics', 'oculoplastics'],
    keywords: [
      'AHP',
      'CHP',
      'torticollis',
      'tilt',
      'face turn',
      'chin',
      'nystagmus',
      'null point',
      'goniometer',
    ],
    icon: {
      strokePath:
        'M7.6 3.4a5.6 7.2-22 0 0 5.4 13.4a5.6 7.2-22 0 0-5.4-13.4M3.5 22c.5-2 3-2.5 8.5-2.5s8 .5 8.5 2.5M20 2v13M9.5 13.6l3.4-1.4',
      fillPath:
        'M6.9 10a1 1 0 1 0 2 0a1 1 0 1 0-2 0M11 8.3a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
    },
    loadScreen: () => import('./ui/HeadPostureScreen'),
  },
];
