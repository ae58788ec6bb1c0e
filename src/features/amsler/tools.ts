import type { ToolDefinition } from '../../types/tool';

export const AMSLER_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'amsler-grid',
    title: 'Amsler grid',
    shortTitle: 'Amsler',
    summary: 'Distortion and scotoma',
    category: 'contrastColor',
    kind: 'test',
    subspecialties: ['retina', 'general'],
    featuredRanks: { retina: 1 },
    keywords: [
      'macula',
      'macular',
      'AMD',
      'ARMD',
      'metamorphopsia',
      'scotoma',
      'distortion',
      'central field',
    ],
    icon: {
      strokePath:
        'M3 3h18v18H3ZM9 3v18M3 15h18M15 3c0 3 3.2 3.5 1.6 7S15 13 15 21M3 9h7c3 0 3-2.4 5.5-2.2S18 9 21 9',
      fillPath: 'M10.6 12a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0-2.8 0Z',
    },
    loadScreen: () => import('./ui/AmslerScreen'),
  },
];
