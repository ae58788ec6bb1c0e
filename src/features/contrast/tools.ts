import type { ToolDefinition } from '../../types/tool';

export const CONTRAST_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'letter-contrast',
    title: 'Letter contrast',
    shortTitle: 'Contrast',
    summary: 'Fading triplets, scored in logCS',
    category: 'contrastColor',
    kind: 'chart',
    subspecialties: ['glaucoma', 'cataract', 'cornea', 'retina', 'general'],
    featuredRanks: { glaucoma: 4 },
    keywords: ['Pelli-Robson', 'Mars', 'sensitivity', 'logCS', 'CS', 'chart'],
    icon: {
      fillPath:
        'M12 3a9 9 0 0 0 0 18v-4a5 5 0 0 1 0-10ZM13.6 3.15v4.1l1.8.95V3.7ZM13.6 20.85v-4.1l1.8-.95v4.5Z',
      strokePath: 'M17.6 5.8v12.4M20.4 9.6v4.8',
    },
    loadScreen: () => import('./ui/LetterContrastScreen'),
  },
  {
    id: 'low-contrast-acuity',
    title: 'Low-contrast acuity',
    shortTitle: 'Low contrast',
    summary: 'Letters at 25%, 10% and 2.5%',
    category: 'contrastColor',
    kind: 'chart',
    subspecialties: ['cataract', 'cornea', 'retina', 'glaucoma'],
    keywords: ['Sloan', 'LCVA', 'LCLA', 'optic neuritis', 'VA', 'chart'],
    icon: {
      strokePath: 'M4.5 4.5h4v5.5h7V4.5h4v15h-4V14h-7v5.5h-4Z',
    },
    loadScreen: () => import('./ui/LowContrastAcuityScreen'),
  },
];
