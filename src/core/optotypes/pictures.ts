import { listOptotypes, type OptotypeSet } from './optotype';

/** Centre lines span 0.5 to 7, so that the one-unit stroke fills the 7.5-unit grid. */
export const PICTURES: OptotypeSet = {
  optotypes: listOptotypes({
    Heart:
      'M3.75 7C2.2 5.6 .5 4.2 .5 2.4C.5 1.3 1.2 .5 2.15 .5C2.9 .5 3.45 1.1 3.75 1.9C4.05 1.1 4.6 .5 5.35 .5C6.3 .5 7 1.3 7 2.4C7 4.2 5.3 5.6 3.75 7Z',
    Star: 'M3.75 .5L4.8 2.7L7 3L5.4 4.65L5.8 7L3.75 5.85L1.7 7L2.1 4.65L.5 3L2.7 2.7Z',
    House: 'M.5 3.5L3.75 .5L7 3.5M1.3 2.8V7H6.2V2.8M3.75 7V5',
    Cup: 'M.5 .5H5V5.6A1.4 1.4 0 0 1 3.6 7H1.9A1.4 1.4 0 0 1 .5 5.6ZM5 1.7H5.4A1.6 1.6 0 0 1 5.4 4.9H5',
    Duck: 'M.5 2.1L1.5 1.7C1.6 1 2.1 .5 2.8 .5C3.6 .5 4.15 1.1 4.15 1.9C4.15 2.6 3.8 3 3.7 3.6C4.8 4.1 6 3.9 7 3.1C7 5.5 5.9 7 3.7 7C2.1 7 1 6.3 1 5.1C1 4.1 2 3.6 1.8 2.6Z',
    Tree: 'M3.75 .5L5.8 2.9H5L7 5.5H.5L2.5 2.9H1.7ZM3.75 5.5V7',
    Moon: 'M4.3 .5C2.2 .5 .5 1.8 .5 3.75C.5 5.6 2 7 3.9 7C5.3 7 6.4 6.3 7 5.1C4 5.6 2.4 2.8 4.3 .5Z',
    Cat: 'M.8 .5L2.6 1.9H4.9L6.7 .5C6.9 1.8 7 3 7 4.2C7 6 5.6 7 3.75 7C1.9 7 .5 6 .5 4.2C.5 3 .6 1.8 .8 .5ZM2.5 3.8h.01M5 3.8h.01M3.75 5.1h.01',
  }),
  gridSize: 7.5,
  pathKind: 'roundCenterLine',
};
