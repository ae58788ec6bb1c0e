import type { ToolDefinition } from '../../types/tool';

export const KERATOMETRY_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'keratometry-converter',
    title: 'K and radius',
    summary: 'Dioptres to millimetres and back',
    category: 'cornea',
    kind: 'reference',
    subspecialties: ['cornea', 'cataract'],
    featuredRanks: { cornea: 4 },
    keywords: [
      'keratometry',
      'curvature',
      'base curve',
      'keratometric index',
      'contact lens',
      'converter',
    ],
    // An arc with its radius and centre.
    icon: {
      strokePath: 'M12 2.5a10.5 10.5 0 0 0 0 19M17 12H6.5M9.5 9.5 6.5 12l3 2.5',
      fillPath: 'M16 12a2 2 0 1 0 4 0a2 2 0 1 0-4 0Z',
    },
    loadScreen: () => import('./ui/keratometryConverter'),
  },
];
