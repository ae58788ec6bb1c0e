export type ColorAxis = 'protan' | 'deutan' | 'tritan';

export const COLOR_AXES: readonly ColorAxis[] = ['protan', 'deutan', 'tritan'];

export const AXIS_LABELS: Record<ColorAxis, string> = {
  protan: 'Protan',
  deutan: 'Deutan',
  tritan: 'Tritan',
};
