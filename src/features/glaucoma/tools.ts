import type { ToolDefinition } from '../../types/tool';

export const GLAUCOMA_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'schiotz-converter',
    title: 'Schiøtz scale to mmHg',
    shortTitle: 'Schiøtz',
    summary: 'Indentation tonometer table',
    category: 'glaucoma',
    kind: 'reference',
    subspecialties: ['glaucoma', 'general'],
    featuredRanks: { glaucoma: 2 },
    keywords: [
      'glaucoma',
      'Schiotz',
      'Schioetz',
      'IOP',
      'pressure',
      'tonometry',
      'Friedenwald',
      'plunger',
    ],
    icon: {
      strokePath:
        'M4 6a13 13 0 0 1 16 0l-6.5 7h-3zM12 13l2.5-7.5M8 4.2l.7 1.6M10.5 13v6M13.5 13v6M7.5 21.5c1-1.7 2.5-2.5 4.5-2.5s3.5.8 4.5 2.5M7 15.5h10',
    },
    loadScreen: () => import('./ui/schiotzConverter'),
  },
  {
    id: 'iop-correction',
    title: 'Pressure correction',
    shortTitle: 'IOP correction',
    summary: 'Adjusted for corneal thickness',
    category: 'glaucoma',
    kind: 'calculator',
    subspecialties: ['glaucoma', 'cornea', 'general'],
    featuredRanks: { glaucoma: 1 },
    keywords: [
      'glaucoma',
      'IOP',
      'CCT',
      'pachymetry',
      'Goldmann',
      'applanation',
      'tonometry',
      'Dresden',
      'Ehlers',
      'Doughty',
    ],
    icon: {
      strokePath:
        'M2.5 20a10 10 0 0 1 19 0M6 21a6.5 6.5 0 0 1 12 0M12 2.5v7M9 7l3 3l3-3M2.5 6h4M4.5 4v4M17.5 6h4',
    },
    loadScreen: () => import('./ui/iopCorrection'),
  },
  {
    id: 'angle-grading',
    title: 'Angle grading',
    summary: 'Van Herick and Shaffer',
    category: 'glaucoma',
    kind: 'reference',
    subspecialties: ['glaucoma', 'general'],
    featuredRanks: { glaucoma: 3 },
    keywords: [
      'glaucoma',
      'Van Herick',
      'Shaffer',
      'gonioscopy',
      'anterior chamber depth',
      'closure',
      'narrow',
    ],
    icon: {
      strokePath: 'M21.5 4.5C13 4.5 7 10 2.5 19H21M11.5 19a9 9 0 0 0-4-7.4',
      fillPath: 'M2.5 19H20a1.25 1.25 0 0 1 0 2.5H4z',
    },
    loadScreen: () => import('./ui/angleGrading'),
  },
];
