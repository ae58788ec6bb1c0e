import { useState, type ReactElement } from 'react';

import type { ToolScreenProps } from '../../../types/tool';
import { ManualReadingScreen } from './ManualReadingScreen';
import { ToricCameraScreen } from './ToricCameraScreen';
import { useToricSetup } from './useToricSetup';

export default function ToricAlignmentScreen({
  tool,
  params,
}: ToolScreenProps): ReactElement {
  const [setup, updateSetup] = useToricSetup(params);
  const [isManual, setIsManual] = useState(false);
  const sharedProps = { tool, setup, onChangeSetup: updateSetup };
  return isManual ? (
    <ManualReadingScreen {...sharedProps} />
  ) : (
    <ToricCameraScreen
      {...sharedProps}
      onManualEntry={() => setIsManual(true)}
    />
  );
}
