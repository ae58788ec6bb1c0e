import type { ReactElement, ReactNode } from 'react';

import { MethodHeader } from '../../../components/camera/MethodHeader';
import { FooterColumn, ScrollColumn } from '../../../components/ui/Column';
import { Screen } from '../../../components/ui/Screen';
import { CAMERA_DISTANCE_METHOD } from '../core/methods';

interface ReviewLayoutProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

export function ReviewLayout({
  title,
  footer,
  children,
}: ReviewLayoutProps): ReactElement {
  return (
    <Screen avoidsKeyboard>
      <MethodHeader title={title} method={CAMERA_DISTANCE_METHOD} />
      <ScrollColumn width="form">{children}</ScrollColumn>
      <FooterColumn>{footer}</FooterColumn>
    </Screen>
  );
}
