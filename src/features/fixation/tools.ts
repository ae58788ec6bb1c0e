import type { ToolDefinition } from '../../types/tool';

export const FIXATION_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'fixation-targets',
    title: 'Fixation targets',
    shortTitle: 'Fixation',
    summary: 'Characters that hold attention',
    category: 'fixation',
    kind: 'media',
    subspecialties: ['pediatrics', 'strabismus'],
    featuredRanks: { pediatrics: 2 },
    keywords: [
      'child',
      'baby',
      'toddler',
      'toy',
      'cartoon',
      'animation',
      'fix and follow',
      'pursuit',
      'motility',
      'cover test',
    ],
    icon: {
      strokePath:
        'M3.5 13.5c0-1.6.3-3 .9-4.2C4 7.5 4 5.5 4.6 3.8c1.9.3 3.6 1.2 4.9 2.5a11 11 0 0 1 5 0c1.3-1.3 3-2.2 4.9-2.5.6 1.7.6 3.7.2 5.5.6 1.2.9 2.6.9 4.2 0 4.2-3.8 6.7-8.5 6.7s-8.5-2.5-8.5-6.7ZM9.6 16.2c.8.9 2 .7 2.4-.5.4 1.2 1.6 1.4 2.4.5',
      fillPath:
        'M7 12.3a1.4 1.6 0 1 0 2.8 0 1.4 1.6 0 1 0-2.8 0ZM14.2 12.3a1.4 1.6 0 1 0 2.8 0 1.4 1.6 0 1 0-2.8 0Z',
    },
    loadScreen: () => import('./ui/FixationTargetsScreen'),
  },
  {
    id: 'okn-drum',
    title: 'Optokinetic drum',
    shortTitle: 'OKN drum',
    summary: 'Moving stripes at a true angle',
    category: 'fixation',
    kind: 'test',
    subspecialties: ['pediatrics', 'strabismus'],
    keywords: ['OKN', 'nystagmus', 'stripes', 'tape', 'infant', 'pursuit'],
    icon: {
      strokePath:
        'M4 5c0-3.2 16-3.2 16 0S4 8.2 4 5v10.5c0 3.2 16 3.2 16 0V5M12 18v4',
      fillPath:
        'M6.3 6.7l2.7.6v10.5l-2.7-.6ZM10.7 7.4h2.6v10.5h-2.6ZM15 7.3l2.7-.6v10.5l-2.7.6Z',
    },
    loadScreen: () => import('./ui/OknDrumScreen'),
  },
  {
    id: 'fluorescein-light',
    title: 'Fluorescein light',
    shortTitle: 'Blue light',
    summary: 'Cobalt blue at full brightness',
    category: 'fixation',
    kind: 'test',
    subspecialties: ['cornea', 'general', 'pediatrics', 'oculoplastics'],
    featuredRanks: { cornea: 2 },
    keywords: [
      'cobalt',
      'blue',
      'torch',
      'stain',
      'abrasion',
      'ulcer',
      'dry eye',
      'Seidel',
    ],
    icon: {
      strokePath:
        'M2.5 15.5c4.8-7 14.2-7 19 0-4.8 7-14.2 7-19 0ZM12 2.5v4M5.5 4.5l1.8 3.2M18.5 4.5l-1.8 3.2',
      fillPath:
        'M8.7 15.5a3.3 3.3 0 1 0 6.6 0 3.3 3.3 0 1 0-6.6 0ZM12.2 14.4a.9.9 0 1 0 1.8 0 .9.9 0 1 0-1.8 0Z',
    },
    loadScreen: () => import('./ui/FluoresceinLightScreen'),
  },
];
