import type { ToolDefinition } from '../../types/tool';

export const CATARACT_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'srk',
    title: 'SRK lens power',
    shortTitle: 'SRK',
    summary: 'With SRK/T for the same eye',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['cataract'],
    featuredRanks: { cataract: 3 },
    keywords: [
      'IOL',
      'implant',
      'biometry',
      'A-constant',
      'SRK/T',
      'axial length',
    ],
    // An implant with its two haptics.
    icon: {
      strokePath:
        'M7.5 12a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0M7.5 12C6 6 9.5 2 16 3M16.5 12C18 18 14.5 22 8 21',
    },
    loadScreen: () => import('./ui/srk'),
  },
  {
    id: 'iol-power',
    title: 'Lens power comparison',
    shortTitle: 'Lens power',
    summary: 'Four formulas side by side',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['cataract', 'cornea', 'general'],
    featuredRanks: { cataract: 1 },
    keywords: [
      'IOL',
      'implant',
      'biometry',
      'SRK/T',
      'Hoffer Q',
      'Holladay',
      'Haigis',
      'Shammas',
      'LASIK',
      'PRK',
      'A-constant',
      'axial length',
    ],
    // A lens beside bars of unequal length.
    icon: {
      strokePath: 'M6.5 3c4.5 5 4.5 13 0 18C2 16 2 8 6.5 3Z',
      fillPath: 'M13 5.5h7v3h-7ZM13 10.5h9v3h-9ZM13 15.5h5.5v3H13Z',
    },
    loadScreen: () => import('./ui/iolPowerComparison'),
  },
  {
    id: 'pediatric-iol',
    title: 'Paediatric lens power',
    shortTitle: 'Paediatric IOL',
    summary: 'Target by age, and its power',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['pediatrics', 'cataract'],
    keywords: [
      'IOL',
      'pediatric',
      'implant',
      'child',
      'infant',
      'congenital cataract',
      'IATS',
      'Wilson',
      'undercorrection',
    ],
    // A small implant beside a height scale.
    icon: {
      strokePath:
        'M5 14a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M5 14c-1-4.5 1.5-7.5 6.5-7M12 14c1 4.5-1.5 7.5-6.5 7M21 3v18M17 3h4M18.5 7.5H21M17 12h4M18.5 16.5H21M17 21h4',
    },
    loadScreen: () => import('./ui/pediatricIol'),
  },
  {
    id: 'sulcus-iol',
    title: 'Sulcus lens power',
    shortTitle: 'Sulcus IOL',
    summary: 'From the power for the bag',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['cataract'],
    keywords: [
      'IOL',
      'implant',
      'capsule rupture',
      'PCR',
      'optic capture',
      'three-piece',
    ],
    // A section of the cornea, with a lens in front of the bag.
    icon: {
      strokePath: 'M3 11a10 10 0 0 1 18 0M3 14h18M6 18c3 3.5 9 3.5 12 0',
      fillPath: 'M6.5 14c3-3 8-3 11 0c-3 3-8 3-11 0Z',
    },
    loadScreen: () => import('./ui/sulcusIol'),
  },
  {
    id: 'toric-rotation',
    title: 'Toric lens rotation',
    shortTitle: 'Toric rotation',
    summary: 'The axis with least astigmatism',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['cataract', 'cornea'],
    featuredRanks: { cataract: 4 },
    keywords: [
      'IOL',
      'residual astigmatism',
      'misalignment',
      'realign',
      'Berdahl',
      'Hardten',
      'axis',
      'cylinder',
    ],
    // A marked optic inside a curved arrow.
    icon: {
      strokePath:
        'M7 12a5 5 0 1 0 10 0a5 5 0 1 0-10 0M9.5 16.3l5-8.6M21 12a9 9 0 1 1-2.6-6.4M19 2.3v3.9h-3.9',
    },
    loadScreen: () => import('./ui/toricRotation'),
  },
  {
    id: 'induced-astigmatism',
    title: 'Induced astigmatism',
    shortTitle: 'SIA',
    summary: 'Vector change after surgery',
    category: 'cataract',
    kind: 'calculator',
    subspecialties: ['cataract', 'cornea'],
    keywords: [
      'SIA',
      'surgically',
      'vector',
      'incision',
      'Alpins',
      'keratometry',
    ],
    // Two vectors and their difference.
    icon: {
      strokePath:
        'M4 20 9 4M5.8 6.3 9 4l1.3 3.7M4 20l17-5M17.3 13.7 21 15l-2.3 3.2M12.8 7.5l1.2 1.1M16 10.4l1 .9',
    },
    loadScreen: () => import('./ui/inducedAstigmatism'),
  },
];
