import type { ToolDefinition } from '../../types/tool';

export const CORNEA_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'ectasia-risk',
    title: 'Ectasia risk',
    summary: 'Randleman score, PTA and bed',
    category: 'cornea',
    kind: 'calculator',
    subspecialties: ['cornea'],
    featuredRanks: { cornea: 1 },
    keywords: [
      'LASIK',
      'PRK',
      'ERSS',
      'Randleman',
      'PTA',
      'percent tissue altered',
      'RSB',
      'residual stromal bed',
      'Munnerlyn',
      'refractive surgery',
      'keratoconus',
    ],
    icon: {
      strokePath:
        'M2 17Q12 1 22 17l-2.5 3.5Q12 9.5 4.5 20.5ZM5 12.8Q8 3.5 18.5 3.5',
    },
    loadScreen: () => import('./ui/ectasiaRisk'),
  },
  {
    id: 'corneal-diameter',
    title: 'Corneal diameter norms',
    shortTitle: 'Cornea size',
    summary: 'Usual range and limits by age',
    category: 'cornea',
    kind: 'reference',
    subspecialties: ['cornea', 'pediatrics', 'glaucoma'],
    keywords: [
      'white to white',
      'WTW',
      'HVID',
      'megalocornea',
      'microcornea',
      'buphthalmos',
      'congenital glaucoma',
    ],
    icon: {
      strokePath:
        'M5 9.5a7 7 0 1 0 14 0a7 7 0 1 0-14 0ZM5 20.5h14M5 18.7v3.6M19 18.7v3.6',
      fillPath: 'M9.5 9.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0Z',
    },
    loadScreen: () => import('./ui/cornealDiameter'),
  },
  {
    id: 'uveitis-grading',
    title: 'Cells and flare',
    summary: 'SUN anterior chamber grades',
    category: 'cornea',
    kind: 'reference',
    subspecialties: ['cornea', 'general', 'retina'],
    keywords: [
      'uveitis',
      'iritis',
      'SUN',
      'anterior chamber',
      'AC cells',
      'inflammation',
    ],
    icon: {
      strokePath: 'M9 2.5h12L15 21.5H3Z',
      fillPath:
        'M11 7a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0ZM14.2 9.5a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0ZM9.3 12a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0ZM12 15.3a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0ZM7.3 17.3a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0Z',
    },
    loadScreen: () => import('./ui/uveitisGrading'),
  },
];
