export const FUNDUS_PALETTE = {
  retina: '#DD7B45',
  macula: '#C9653A',
  fovea: '#AE4F2E',
  disc: '#FBE3B0',
  vessel: '#9B2A1E',
  blood: '#6B100E',
  deposit: '#FCE9A0',
  pigment: '#3A2015',
  atrophy: '#F3CFA0',
  membrane: '#A79B83',
} as const;
