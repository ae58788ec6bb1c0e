import isDeepEqual from 'fast-deep-equal';
import { memo, type ComponentType, type FunctionComponent } from 'react';

/**
 * Skips a render when the props are deeply equal. For components whose props are plain data
 * that a calculator rebuilds on each keystroke, mostly unchanged.
 */
export function memoizeByValue<Props extends object>(
  Component: FunctionComponent<Props>,
): ComponentType<Props> {
  return memo(Component, isDeepEqual);
}
