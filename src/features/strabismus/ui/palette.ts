export const PALETTE = {
  sclera: '#FFFFFF',
  iris: '#7B5A42',
  pupil: '#1A1208',
  skin: '#F3DFCF',
  hair: '#5A4232',
  muscle: '#EBD5CC',
  muscleOutline: '#CDB0A5',
  recess: '#25668A',
  recessSurface: '#E2F0F7',
  resect: '#A93F2B',
  resectSurface: '#FBE7E1',
} as const;
