import type { ToolDefinition } from '../../types/tool';

export const LIDS_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'lid-measurement',
    title: 'Lids and cornea',
    shortTitle: 'Lids',
    summary: 'MRD and more, from a photo',
    category: 'camera',
    kind: 'camera',
    subspecialties: ['oculoplastics', 'cornea', 'pediatrics'],
    featuredRanks: { oculoplastics: 1, cornea: 3 },
    keywords: [
      'MRD1',
      'MRD2',
      'margin reflex distance',
      'ptosis',
      'eyelid',
      'retraction',
      'palpebral fissure',
      'scleral show',
      'lagophthalmos',
      'corneal diameter',
      'caliper',
    ],
    icon: {
      strokePath:
        'M1.5 12Q9 1.5 16.5 12Q9 22.5 1.5 12ZM20.5 6.5v11M18.5 6.5h4M18.5 17.5h4M20.5 12h2',
      fillPath: 'M6.3 12a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0-5.4 0Z',
    },
    loadScreen: () => import('./ui/LidMeasurementScreen'),
  },
];
