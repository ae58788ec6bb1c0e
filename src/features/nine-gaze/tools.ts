import type { ToolDefinition } from '../../types/tool';

const OFFSETS = [-1, 0, 1];

/** One circle for each direction, `pitch` apart. */
function createCirclesPath(pitch: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return OFFSETS.flatMap(y =>
    OFFSETS.map(
      x =>
        `M${12 + x * pitch - radius} ${12 + y * pitch}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`,
    ),
  ).join('');
}

export const NINE_GAZE_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'nine-gaze',
    title: 'Nine-gaze photos',
    shortTitle: 'Nine-gaze',
    summary: 'One composite to share',
    category: 'camera',
    kind: 'camera',
    subspecialties: ['strabismus', 'pediatrics', 'oculoplastics'],
    featuredRanks: { strabismus: 4 },
    keywords: [
      '9 gaze',
      'motility',
      'versions',
      'eye movements',
      'squint',
      'cardinal positions',
      'head tilt',
      'montage',
    ],
    icon: {
      strokePath: createCirclesPath(8, 3),
      fillPath: createCirclesPath(9, 1.5),
    },
    loadScreen: () => import('./ui/NineGazeScreen'),
  },
];
