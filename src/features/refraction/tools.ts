import type { ToolDefinition } from '../../types/tool';

export const REFRACTION_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'retinoscopy',
    title: 'Retinoscopy to prescription',
    shortTitle: 'Retinoscopy',
    summary: 'Net result with a power cross',
    category: 'refraction',
    kind: 'calculator',
    subspecialties: ['general', 'pediatrics', 'strabismus'],
    keywords: [
      'ret',
      'Rx',
      'skiascopy',
      'streak',
      'working distance',
      'power cross',
      'cycloplegic',
      'refraction',
    ],
    // A streak of light across the pupil.
    icon: {
      strokePath:
        'M4 12a8 8 0 1 0 16 0a8 8 0 1 0-16 0M15.8 1.6 14.7 4.5M9.3 19.5 8.2 22.4',
      fillPath: 'M12.5 6l2.3.8-3.3 11.2-2.3-.8Z',
    },
    loadScreen: () => import('./ui/retinoscopy'),
  },
  {
    id: 'near-add',
    title: 'Near add',
    summary: 'From age or measured amplitude',
    category: 'refraction',
    kind: 'calculator',
    subspecialties: ['general'],
    keywords: [
      'reading',
      'addition',
      'presbyopia',
      'accommodation',
      'Hofstetter',
      'bifocal',
    ],
    // A spectacle lens with a reading segment.
    icon: {
      strokePath:
        'M3 9c0-3 3-4.5 9-4.5s9 1.5 9 4.5c0 6.5-3 10.5-9 10.5S3 15.5 3 9Z',
      fillPath: 'M7.5 12.5h9a4.5 4.5 0 0 1-9 0Z',
    },
    loadScreen: () => import('./ui/nearAdd'),
  },
  {
    id: 'kestenbaum-add',
    title: 'Kestenbaum rule (low-vision add)',
    shortTitle: 'Low-vision add',
    summary: 'Starting add from distance acuity',
    category: 'refraction',
    kind: 'calculator',
    subspecialties: ['retina', 'general'],
    keywords: ['low vision', 'magnifier', 'magnification', 'reading', 'LVA'],
    // A magnifier over a letter.
    icon: {
      strokePath:
        'M3 10.5a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0-15 0M16 16l5 5M7.5 14l3-7.5 3 7.5M8.6 11.8h3.8',
    },
    loadScreen: () => import('./ui/kestenbaumAdd'),
  },
  {
    id: 'prescription-converter',
    title: 'Transpose and vertex',
    shortTitle: 'Transpose',
    summary: 'Cylinder form and contact lens',
    category: 'refraction',
    kind: 'calculator',
    subspecialties: ['general', 'cornea'],
    keywords: [
      'Rx',
      'prescription',
      'cylinder',
      'BVD',
      'contact lens',
      'spherical equivalent',
    ],
    // A plus and a minus changing over.
    icon: {
      strokePath:
        'M3 7h7M6.5 3.5v7M14 17.5h7M13 5.5c4 0 5.5 2 5.5 7M16 10.3l2.5 2.5 2.5-2.5M11 19c-3.5 0-5-1.5-5-5M3.7 16.2 6 13.8l2.4 2.3',
    },
    loadScreen: () => import('./ui/prescriptionConverter'),
  },
];
