import type { ToolDefinition } from '../../types/tool';

export const ACUITY_CONVERTER_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'acuity-converter',
    title: 'Acuity converter',
    shortTitle: 'VA converter',
    summary: 'Snellen, logMAR, decimal and near',
    category: 'acuity',
    kind: 'reference',
    subspecialties: ['general', 'retina', 'cataract', 'pediatrics'],
    keywords: [
      'VA',
      'Snellen',
      'logMAR',
      'decimal',
      'ETDRS',
      'letter score',
      'notation',
      'conversion',
      '20/20',
      '6/6',
    ],
    // An optotype beside opposed arrows.
    icon: {
      fillPath: 'M2 7h10v2H4v2h8v2H4v2h8v2H2Z',
      strokePath:
        'M15 8.5h7M19.5 6 22 8.5 19.5 11M22 15.5h-7M17.5 13 15 15.5l2.5 2.5',
    },
    loadScreen: () => import('./ui/acuityConverter'),
  },
];
