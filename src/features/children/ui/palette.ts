export const PALETTE = {
  sclera: '#FFFFFF',
  iris: '#7B5A42',
  pupil: '#1A1208',
  patch: '#E3B778',
  patchPad: '#F3DDB8',
  patchOutline: '#A9761F',
  retina: '#FBEFE6',
  selectedZone: '#F0A875',
  zoneOutline: '#9C8178',
  disc: '#FFF3C4',
  fovea: '#8C3B24',
  vessel: '#B23A2A',
} as const;
