import type { ReactElement, ReactNode } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui/Banner';
import { MessageView } from '../ui/MessageView';
import type { CameraProblem } from './useCamera';

const MESSAGES = {
  denied: {
    icon: 'videocam-off-outline',
    title: 'Camera access is off',
    message:
      'Allow the camera for Arcmin in Settings. Photos stay on this device.',
  },
  unavailable: {
    icon: 'videocam-off-outline',
    title: 'No camera found',
    message: 'This device has no camera that Arcmin can use here.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The camera stopped',
    message: 'Close any other app that is using it, then try again.',
  },
} as const;

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry: () => void;
  /** The way to go on without a camera, such as manual entry. */
  children?: ReactNode;
}

export function CameraProblemView({
  problem,
  onRetry,
  children,
}: CameraProblemViewProps): ReactElement {
  const openSettings = useAsyncAction(
    useServices().cameraPermission.openSettings,
  );
  const actions = {
    denied: { label: 'Open settings', onPress: openSettings.run },
    unavailable: undefined,
    failed: { label: 'Try again', onPress: onRetry },
  };
  return (
    <MessageView {...MESSAGES[problem]} action={actions[problem]}>
      {openSettings.hasFailed && (
        <Banner
          kind="error"
          title="Could not open Settings"
          message="Open it from the home screen and find Arcmin."
        />
      )}
      {children}
    </MessageView>
  );
}
