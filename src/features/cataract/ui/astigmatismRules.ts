export const CYLINDER_RULE = { unit: 'D', min: 0, max: 12 };
export const MERIDIAN_RULE = { unit: '°', min: 0, max: 180 };
