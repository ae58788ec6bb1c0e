export const PALETTE = {
  flap: '#CFE6EE',
  ablation: '#F2B45A',
  bed: '#7FB2C4',
  layerOutline: '#35657A',
  flatCornea: '#7CC48F',
  steepCornea: '#F5DB5B',
  steeperCornea: '#F09A3E',
  steepestCornea: '#D2402F',
} as const;
