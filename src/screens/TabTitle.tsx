import type { ReactElement } from 'react';

import { Typography } from '../components/ui/Typography';

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <Typography variant="title" role="heading">
      {title}
    </Typography>
  );
}
