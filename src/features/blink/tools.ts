import type { ToolDefinition } from '../../types/tool';

export const BLINK_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'blink-rate',
    title: 'Blink rate',
    summary: 'Tap to count blinks per minute',
    category: 'camera',
    kind: 'camera',
    subspecialties: ['cornea', 'oculoplastics'],
    keywords: [
      'dry eye',
      'blepharospasm',
      'ocular surface',
      'counter',
      'timer',
    ],
    icon: {
      strokePath:
        'M2.5 10.5c2.5 3.5 5.7 5 9.5 5s7-1.5 9.5-5M12 15.5V19M7.8 14.7l-1.3 3.2M16.2 14.7l1.3 3.2M4.4 12.7l-2.1 2.5M19.6 12.7l2.1 2.5M6 7c1.7-1.3 3.7-2 6-2s4.3.7 6 2',
    },
    loadScreen: () => import('./ui/BlinkRateScreen'),
  },
];
