import type { ToolDefinition } from '../../types/tool';

export const REFRACTION_TOOLS: readonly ToolDefinition[] = [
  {
    id: 'prescription-converter',
    title: 'Transpose and vertex',
    shortTitle: 'Transpose',
    summary: 'Cylinder form and contact lens power',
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
    icon: 'swap-vertical-outline',
    loadScreen: () => import('./ui/prescriptionConverter'),
  },
];
