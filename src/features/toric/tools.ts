import type { ToolDefinition } from '../../types/tool';

export const TORIC_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'toric-alignment',
    title: 'Toric alignment',
    shortTitle: 'Toric axis',
    summary: 'Lens axis against gravity',
    category: 'cataract',
    kind: 'camera',
    subspecialties: ['cataract', 'cornea'],
    featuredRanks: { cataract: 2 },
    keywords: [
      'IOL',
      'axis',
      'marking',
      'marker',
      'astigmatism',
      'protractor',
      'pre-op',
      'post-op',
      'level',
    ],
    icon: {
      strokePath:
        'M2.5 12a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0M2.5 12h2.5M19 12h2.5M12 2.5V5M12 19v2.5M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M6 19.3L18 4.7M9 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    },
    loadScreen: () => import('./ui/ToricAlignmentScreen'),
  },
];
