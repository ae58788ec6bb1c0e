import type { ToolDefinition } from '../../types/tool';

export const CHILDREN_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'amblyopia',
    title: 'Amblyopia',
    summary: 'Criteria, severity and patching trials',
    category: 'children',
    kind: 'calculator',
    subspecialties: ['pediatrics', 'strabismus'],
    featuredRanks: { pediatrics: 5 },
    keywords: [
      'lazy eye',
      'patching',
      'occlusion',
      'atropine',
      'PEDIG',
      'vision screening',
      'referral',
      'pediatric',
    ],
    icon: {
      strokePath:
        'M2.5 12a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0ZM9 16.3q3 2.2 6 0',
      fillPath:
        'M7 10.3a1.3 1.3 0 1 0 2.6 0a1.3 1.3 0 1 0-2.6 0ZM12 10.3a3.5 3 0 1 0 7 0a3.5 3 0 1 0-7 0Z',
    },
    loadScreen: () => import('./ui/amblyopia'),
  },
  {
    id: 'pediatric-glasses',
    title: 'Paediatric glasses',
    shortTitle: 'Child glasses',
    summary: 'A refraction against the guideline',
    category: 'children',
    kind: 'calculator',
    subspecialties: ['pediatrics', 'strabismus', 'general'],
    featuredRanks: { pediatrics: 4 },
    keywords: [
      'pediatric',
      'spectacles',
      'cycloplegic',
      'hyperopia',
      'hypermetropia',
      'myopia',
      'anisometropia',
      'astigmatism',
      'AAO',
      'child',
    ],
    icon: {
      strokePath:
        'M2.5 11a4 4 0 1 0 8 0a4 4 0 1 0-8 0ZM13.5 11a4 4 0 1 0 8 0a4 4 0 1 0-8 0ZM10.5 10.5q1.5-1.2 3 0M8.5 18.5q3.5 3 7 0M12 5q-1.5-3 2-2.8',
    },
    loadScreen: () => import('./ui/pediatricGlasses'),
  },
  {
    id: 'pediatric-glasses-guide',
    title: 'Glasses prescribing guide',
    shortTitle: 'Glasses guide',
    summary: 'Thresholds for children, by age',
    category: 'children',
    kind: 'reference',
    subspecialties: ['pediatrics', 'general'],
    keywords: [
      'pediatric',
      'paediatric',
      'spectacles',
      'AAO',
      'PPP',
      'Leat',
      'threshold',
      'child',
    ],
    icon: {
      strokePath:
        'M5 2.5h14a1.5 1.5 0 0 1 1.5 1.5v16a1.5 1.5 0 0 1-1.5 1.5H5A1.5 1.5 0 0 1 3.5 20V4A1.5 1.5 0 0 1 5 2.5ZM6.4 8.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0ZM13.2 8.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0ZM10.8 8.2h2.4M7 14.5h10M7 17.8h6.5',
    },
    loadScreen: () => import('./ui/GlassesGuideScreen'),
  },
  {
    id: 'rop-classification',
    title: 'Retinopathy of prematurity',
    shortTitle: 'ROP',
    summary: 'Zone, stage, plus and ETROP type',
    category: 'children',
    kind: 'calculator',
    subspecialties: ['pediatrics', 'retina'],
    keywords: [
      'ROP',
      'ICROP',
      'ETROP',
      'plus disease',
      'zone',
      'neonatal',
      'preterm',
      'pediatric',
    ],
    icon: {
      strokePath:
        'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0ZM6.5 12a7.75 7.75 0 1 0 15.5 0a7.75 7.75 0 1 0-15.5 0ZM10.75 12a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0Z',
      fillPath: 'M13.25 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z',
    },
    loadScreen: () => import('./ui/ropClassification'),
  },
];
