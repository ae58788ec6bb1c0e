import type { ToolDefinition } from '../../types/tool';

export const ACUITY_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'logmar-chart',
    title: 'LogMAR letters',
    shortTitle: 'LogMAR',
    summary: 'Sloan letters at true size',
    category: 'acuity',
    kind: 'chart',
    subspecialties: ['general', 'cataract', 'cornea', 'glaucoma', 'retina'],
    featuredRanks: { general: 1 },
    keywords: [
      'Snellen',
      'ETDRS',
      'Sloan',
      'VA',
      'vision',
      'visual acuity',
      'chart',
    ],
    icon: {
      fillPath:
        'M4 4h3.2v5.6L14.7 4H20l-7 5.3L20 20h-3.8l-5.7-8.8-3.3 2.4V20H4Z',
    },
    loadScreen: () => import('./ui/logMarChart'),
  },
  {
    id: 'tumbling-e',
    title: 'Tumbling E',
    summary: 'Acuity without reading',
    category: 'acuity',
    kind: 'chart',
    subspecialties: ['general', 'pediatrics'],
    featuredRanks: { general: 2 },
    keywords: [
      'Snellen',
      'illiterate',
      'VA',
      'vision',
      'visual acuity',
      'chart',
    ],
    icon: { fillPath: 'M4 4h16v3.2H7.2v3.2H20v3.2H7.2v3.2H20V20H4Z' },
    loadScreen: () => import('./ui/tumblingEChart'),
  },
  {
    id: 'landolt-c',
    title: 'Landolt C',
    summary: 'Rings in eight orientations',
    category: 'acuity',
    kind: 'chart',
    subspecialties: ['general'],
    keywords: ['ring', 'VA', 'vision', 'visual acuity', 'chart'],
    icon: {
      fillPath: 'M20.33 10.3a8.5 8.5 0 1 0 0 3.4h-3.52a5.1 5.1 0 1 1 0-3.4Z',
    },
    loadScreen: () => import('./ui/landoltCChart'),
  },
];
