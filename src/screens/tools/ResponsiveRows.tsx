import { Children, type ReactElement, type ReactNode } from 'react';

import { Grid } from '../../components/ui/Grid';
import { RowGroup } from '../../components/ui/RowGroup';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** One group of rows on a phone; two columns of cards on a tablet. */
export function ResponsiveRows({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { isWide, hasLargeText } = useWindowLayout();
  if (Children.count(children) === 0) {
    return null;
  }
  return isWide && !hasLargeText ? (
    <Grid columnCount={2}>
      {Children.map(children, row => (
        <RowGroup fillsCell>{row}</RowGroup>
      ))}
    </Grid>
  ) : (
    <RowGroup>{children}</RowGroup>
  );
}
