import { useState, type ReactElement } from 'react';

import type { MethodSource } from '../../types/result';
import { METHOD_TITLE, MethodSheet } from '../result/MethodSheet';
import { RoundButton } from '../ui/RoundButton';
import { ScreenHeader } from '../ui/ScreenHeader';

interface MethodHeaderProps {
  title: string;
  method: MethodSource;
  onBack?: () => void;
}

/** A screen header whose action opens the method sheet. */
export function MethodHeader({
  title,
  method,
  onBack,
}: MethodHeaderProps): ReactElement {
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={title}
        onBack={onBack}
        action={
          <RoundButton
            icon="information-circle-outline"
            label={METHOD_TITLE}
            onPress={() => setIsMethodOpen(true)}
          />
        }
      />
      <MethodSheet
        method={method}
        isOpen={isMethodOpen}
        onClose={() => setIsMethodOpen(false)}
      />
    </>
  );
}
