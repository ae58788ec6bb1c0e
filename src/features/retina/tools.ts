import type { ToolDefinition } from '../../types/tool';

const FUNDUS_OUTLINE = 'M2.5 12a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0';

export const RETINA_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'diabetic-retinopathy',
    title: 'Diabetic retinopathy scale',
    shortTitle: 'Retinopathy',
    summary: 'International scale, 4-2-1 rule',
    category: 'retina',
    kind: 'calculator',
    subspecialties: ['retina', 'general'],
    featuredRanks: { retina: 3 },
    keywords: [
      'retina',
      'DR',
      'NPDR',
      'PDR',
      'ICDR',
      'diabetes',
      'proliferative',
      'IRMA',
      'grading',
    ],
    icon: {
      strokePath: `${FUNDUS_OUTLINE}M16.5 12C16 7.5 12.5 6 8 6.5M16.5 12c-.5 4.5-4 6-8.5 5.5`,
      fillPath:
        'M14.5 12a2 2 0 1 0 4 0a2 2 0 1 0-4 0M6 11a1 1 0 1 0 2 0a1 1 0 1 0-2 0M10 10a1 1 0 1 0 2 0a1 1 0 1 0-2 0M8.5 14a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0',
    },
    loadScreen: () => import('./ui/diabeticRetinopathy'),
  },
  {
    id: 'amd-classification',
    title: 'Macular degeneration stages',
    shortTitle: 'AMD stages',
    summary: 'Beckman classification',
    category: 'retina',
    kind: 'reference',
    subspecialties: ['retina', 'general'],
    keywords: [
      'retina',
      'AMD',
      'ARMD',
      'Beckman',
      'drusen',
      'geographic atrophy',
      'wet',
      'dry',
      'neovascular',
      'AREDS',
    ],
    icon: {
      strokePath: `${FUNDUS_OUTLINE}M7 10a2 2 0 1 0 4 0a2 2 0 1 0-4 0M11.5 15a2.3 2.3 0 1 0 4.6 0a2.3 2.3 0 1 0-4.6 0`,
      fillPath:
        'M13.5 8.5a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0-2.8 0M7 15.5a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
    },
    loadScreen: () => import('./ui/amdClassification'),
  },
];
