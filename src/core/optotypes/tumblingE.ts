import {
  LETTER_GRID_SIZE,
  listRotatedOptotypes,
  type OptotypeSet,
} from './optotype';

/** Named for the way the limbs point, as the patient sees them. */
export const TUMBLING_E: OptotypeSet = {
  optotypes: listRotatedOptotypes('M0 0H5V1H1V2H5V3H1V4H5V5H0Z', [
    'Right',
    'Down',
    'Left',
    'Up',
  ]),
  gridSize: LETTER_GRID_SIZE,
  pathKind: 'outline',
};
