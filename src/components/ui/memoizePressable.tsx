import type { ComponentType, FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

import { memoizeByValue } from './memoizeByValue';

/** As `memoizeByValue`, for a control whose `onPress` is a new function on each render. */
export function memoizePressable<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): ComponentType<Props> {
  const MemoizedControl = memoizeByValue(Control);
  return function StablePressControl(props) {
    return (
      <MemoizedControl
        {...props}
        onPress={useLatestCallback(() => props.onPress())}
      />
    );
  };
}
