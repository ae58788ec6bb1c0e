import type { ToolDefinition } from '../../types/tool';

export const DUOCHROME_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'duochrome',
    title: 'Duochrome',
    summary: 'Red/green check of the sphere',
    category: 'refraction',
    kind: 'test',
    subspecialties: ['general', 'cornea'],
    keywords: [
      'bichrome',
      'red green',
      'sphere',
      'endpoint',
      'subjective refraction',
      'overminus',
    ],
    icon: {
      strokePath:
        'M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM14.75 12a2.25 2.25 0 1 0 4.5 0a2.25 2.25 0 1 0-4.5 0Z',
      fillPath:
        'M4 5h8v14H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0ZM5.5 12a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0Z',
    },
    loadScreen: () => import('./ui/DuochromeScreen'),
  },
];
