import type { ToolDefinition } from '../../types/tool';

const SHARED_KEYWORDS = [
  'thyroid eye disease',
  'TED',
  'Graves',
  'orbitopathy',
  'ophthalmopathy',
  'proptosis',
];

export const THYROID_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'thyroid-activity',
    title: 'Clinical activity score',
    shortTitle: 'Thyroid CAS',
    summary: 'Thyroid eye disease, 7 or 10 items',
    category: 'thyroid',
    kind: 'calculator',
    subspecialties: ['oculoplastics', 'strabismus'],
    featuredRanks: { oculoplastics: 2 },
    keywords: ['CAS', 'Mourits', 'inflammation', ...SHARED_KEYWORDS],
    icon: {
      strokePath:
        'M2.5 15q9.5-11 19 0q-9.5 11-19 0ZM12 2.5V6M5 4.8l1.8 2.8M19 4.8l-1.8 2.8',
      fillPath: 'M9.2 15a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0Z',
    },
    loadScreen: () => import('./ui/thyroidActivity'),
  },
  {
    id: 'thyroid-eugogo',
    title: 'EUGOGO severity',
    shortTitle: 'EUGOGO',
    summary: 'Mild to sight-threatening',
    category: 'thyroid',
    kind: 'calculator',
    subspecialties: ['oculoplastics', 'strabismus'],
    featuredRanks: { oculoplastics: 3 },
    keywords: [
      'exophthalmos',
      'lid retraction',
      'Gorman',
      'optic neuropathy',
      ...SHARED_KEYWORDS,
    ],
    icon: {
      strokePath:
        'M12 12.5C10 12.5 9 3.5 6 3.5C3.5 3.5 2.5 11 3.5 16C4.5 21 9 20 12 17.5C15 20 19.5 21 20.5 16C21.5 11 20.5 3.5 18 3.5C15 3.5 14 12.5 12 12.5ZM10.8 3.5h2.4M11.2 6.5h1.6',
    },
    loadScreen: () => import('./ui/thyroidEugogo'),
  },
  {
    id: 'thyroid-visa',
    title: 'VISA',
    summary: 'Thyroid eye disease in four sections',
    category: 'thyroid',
    kind: 'calculator',
    subspecialties: ['oculoplastics', 'strabismus'],
    featuredRanks: { oculoplastics: 4 },
    keywords: [
      'Dolman',
      'Rootman',
      'inflammatory index',
      'vision inflammation strabismus appearance',
      ...SHARED_KEYWORDS,
    ],
    icon: {
      strokePath:
        'M3.5 3l3 7 3-7M17.5 3v7M15.5 3h4M15.5 10h4M9 14.8c-1.5-1.6-5-.9-5 1 0 2.4 5.2 1 5.2 3.4 0 2-3.9 2.5-5.4.8M14.5 21l3-7 3 7M15.5 19h4',
    },
    loadScreen: () => import('./ui/thyroidVisa'),
  },
];
