export const CHART_COLORS = { ink: '#000000', background: '#FFFFFF' } as const;
