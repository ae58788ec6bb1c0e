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
    // Rays through a lens to their focus.
    icon: {
      strokePath:
        'M9 3c3.5 5 3.5 13 0 18C5.5 16 5.5 8 9 3ZM2 8h4.7M2 16h4.7M11.3 8 21 12l-9.7 4',
      fillPath: 'M19.4 12a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0-3.2 0Z',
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
    // A small eye inside the one that it grows into.
    icon: {
      strokePath:
        'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M3 12a5 5 0 1 0 10 0a5 5 0 1 0-10 0M15.5 12h3M17 10.2l1.7 1.8-1.7 1.8',
      fillPath: 'M6.5 9c1.6 1.7 1.6 4.3 0 6c-1.6-1.7-1.6-4.3 0-6Z',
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
