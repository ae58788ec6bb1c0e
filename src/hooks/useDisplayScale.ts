import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  resolveDisplayScale,
  type DisplayScale,
  type ScreenInfo,
} from '../core/displayScale';
import { useServices } from '../services/ServicesContext';
import { useStoreSelector } from '../store/store';

export function useScreenInfo(): ScreenInfo {
  const { display } = useServices();
  const windowSize = useWindowDimensions();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- folding or display zoom changes windowSize and the screen together.
  return useMemo(() => display.getScreenInfo(), [display, windowSize]);
}

export function useDisplayScale(): DisplayScale {
  const screen = useScreenInfo();
  const calibration = useStoreSelector(state => state.setup.calibration);
  return useMemo(
    () => resolveDisplayScale(calibration, screen),
    [calibration, screen],
  );
}
