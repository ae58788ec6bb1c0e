import type { ToolDefinition } from '../../types/tool';

export const COLOR_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'color-plates',
    title: 'Colour plates',
    summary: 'Protan, deutan and tritan plates',
    category: 'contrastColor',
    kind: 'test',
    subspecialties: ['general', 'retina', 'pediatrics', 'oculoplastics'],
    featuredRanks: { retina: 4, general: 4 },
    keywords: [
      'color',
      'colour vision',
      'colour blindness',
      'pseudoisochromatic',
      'dyschromatopsia',
      'red green',
      'protan',
      'deutan',
      'tritan',
      'optic nerve',
    ],
    icon: {
      strokePath: 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z',
      fillPath:
        'M6.6 7.6a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM10.4 7.6a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM14.2 7.6a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM12.6 11a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM11 14.3a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM9.4 17.6a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0ZM4.8 12a0.8 0.8 0 1 0 1.6 0a0.8 0.8 0 1 0 -1.6 0ZM8.4 11.8a0.9 0.9 0 1 0 1.8 0a0.9 0.9 0 1 0 -1.8 0ZM6.5 15.3a0.9 0.9 0 1 0 1.8 0a0.9 0.9 0 1 0 -1.8 0ZM17.6 12a0.8 0.8 0 1 0 1.6 0a0.8 0.8 0 1 0 -1.6 0ZM15.5 15.6a0.9 0.9 0 1 0 1.8 0a0.9 0.9 0 1 0 -1.8 0Z',
    },
    loadScreen: () => import('./ui/ColorPlatesScreen'),
  },
  {
    id: 'color-arrangement',
    title: 'Colour cap arrangement',
    shortTitle: 'Colour caps',
    summary: '15 caps, plotted and scored',
    category: 'contrastColor',
    kind: 'test',
    subspecialties: ['general', 'retina', 'glaucoma'],
    keywords: [
      'color',
      'colour vision',
      'D-15',
      'D15',
      'Farnsworth',
      'hue',
      'Vingrys',
      'protan',
      'deutan',
      'tritan',
    ],
    icon: {
      strokePath:
        'M13.5 18.9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0ZM5.5 18.9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0ZM1.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z',
      fillPath:
        'M12.8 5.1a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0ZM16.8 12a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0ZM4.8 5.1a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0Z',
    },
    loadScreen: () => import('./ui/ColorArrangementScreen'),
  },
];
