import type { ReactElement } from 'react';

import { SAVE_FAILURE_MESSAGE } from '../../store/toastSlice';
import { Banner } from './Banner';

export function SaveFailureBanner(): ReactElement {
  return (
    <Banner
      kind="error"
      title={SAVE_FAILURE_MESSAGE}
      message="Nothing is lost. Check that the device has free storage, then try again."
    />
  );
}
