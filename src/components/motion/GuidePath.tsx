import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';

interface GuidePathProps {
  d: string;
  color?: string;
  width?: number;
  isDashed?: boolean;
}

/** A line over a camera picture. Its dark outline keeps it visible on sclera and pale skin. */
export function GuidePath({
  d,
  color = colors.page,
  width = 1.5,
  isDashed,
}: GuidePathProps): ReactElement {
  const sharedProps = {
    d,
    fill: 'none',
    strokeLinecap: 'round',
    strokeDasharray: isDashed ? [4, 6] : undefined,
  } as const;
  return (
    <>
      <Path {...sharedProps} stroke={colors.scrim} strokeWidth={width + 2} />
      <Path {...sharedProps} stroke={color} strokeWidth={width} />
    </>
  );
}
