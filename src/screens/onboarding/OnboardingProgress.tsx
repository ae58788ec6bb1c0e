import type { ReactElement } from 'react';

import { FooterColumn } from '../../components/ui/Column';
import { StepProgress } from '../../components/ui/StepProgress';

export function OnboardingProgress({
  stepIndex,
}: {
  stepIndex: number;
}): ReactElement {
  return (
    <FooterColumn>
      <StepProgress stepIndex={stepIndex} stepCount={3} />
    </FooterColumn>
  );
}
