export const ANGLE_PALETTE = {
  darkRoom: '#1E1512',
  corneaBeam: '#CFE6F2',
  irisBeam: '#D9913F',
  aqueous: '#EEF5F8',
  cornea: '#9CC3D6',
  sclera: '#E3D8CE',
  iris: '#8A5A32',
} as const;
