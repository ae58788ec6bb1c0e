import type { ToolDefinition } from '../../types/tool';

export const BINOCULAR_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'worth-4-dot',
    title: 'Worth 4 Dot',
    summary: 'Fusion and suppression',
    category: 'binocular',
    kind: 'test',
    subspecialties: ['strabismus', 'pediatrics'],
    featuredRanks: { strabismus: 1 },
    keywords: [
      'W4D',
      'four dot',
      'lights',
      'fusion',
      'suppression',
      'diplopia',
      'squint',
      'red green',
      'BSV',
    ],
    icon: {
      fillPath:
        'M12 1.2l3.6 3.6L12 8.4 8.4 4.8ZM1.8 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0ZM16.2 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z',
      strokePath: 'M9.6 19.2a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0Z',
    },
    loadScreen: () => import('./ui/WorthScreen'),
  },
  {
    id: 'random-dot-stereo',
    title: 'Random-dot stereo',
    shortTitle: 'Stereo',
    summary: 'Depth in arcseconds',
    category: 'binocular',
    kind: 'test',
    subspecialties: ['strabismus', 'pediatrics'],
    featuredRanks: { strabismus: 2 },
    keywords: [
      'stereopsis',
      'stereoacuity',
      'stereogram',
      'depth',
      '3D',
      'TNO',
      'Randot',
      'squint',
      'red green',
      'BSV',
    ],
    icon: {
      fillPath:
        'M2 2h5v2.5H2ZM9.5 2H12v2.5H9.5ZM17 2h2.5v2.5H17ZM19.5 4.5H22V7h-2.5ZM2 7h2.5v2.5H2ZM19.5 9.5H22v5h-2.5ZM2 12h2.5v2.5H2ZM2 17h2.5v2.5H2ZM4.5 19.5h5V22h-5ZM12 19.5h2.5V22H12ZM17 17h2.5v2.5H17ZM19.5 19.5H22V22h-2.5ZM4.5 4.5H7V7H4.5ZM7 12a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z',
    },
    loadScreen: () => import('./ui/StereoScreen'),
  },
  {
    id: 'schober-test',
    title: 'Schober test',
    shortTitle: 'Schober',
    summary: 'Phoria in prism dioptres',
    category: 'binocular',
    kind: 'test',
    subspecialties: ['strabismus'],
    featuredRanks: { strabismus: 3 },
    keywords: [
      'phoria',
      'heterophoria',
      'esophoria',
      'exophoria',
      'hyperphoria',
      'prism',
      'cross',
      'squint',
      'red green',
    ],
    icon: {
      strokePath:
        'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0ZM5.5 12a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0ZM9 12h6M12 9v6',
    },
    loadScreen: () => import('./ui/SchoberScreen'),
  },
];
