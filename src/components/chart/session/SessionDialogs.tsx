import { useState, type ReactElement } from 'react';

import { TESTED_EYE_OPTIONS } from '../../../core/eye';
import type { TestedEye } from '../../../types/records';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { listOptions } from '../../ui/option';
import { SegmentedField } from '../../ui/SegmentedField';
import {
  CORRECTION_LABELS,
  type Correction,
  type SessionController,
} from './useTestSession';

const CORRECTION_OPTIONS = listOptions(CORRECTION_LABELS);
const LOSS_MESSAGE = 'The answers from this test will be lost.';

interface SessionDialogsProps<Run> {
  controller: SessionController<Run>;
  /** How the test works, shown before it starts. */
  message: string;
}

function StartDialog<Run>({
  controller,
  message,
}: SessionDialogsProps<Run>): ReactElement {
  const [eye, setEye] = useState<TestedEye | null>(null);
  const [correction, setCorrection] = useState<Correction | null>(null);
  return (
    <Dialog
      title="Start a test"
      message={message}
      onCancel={controller.closeDialog}
      confirm={{
        label: 'Start',
        isDisabled: !eye || !correction,
        onPress: () => eye && correction && controller.start(eye, correction),
      }}
    >
      {controller.hasUnsavedWork && (
        <Banner
          kind="warning"
          message="The last result is not saved. Starting replaces it."
        />
      )}
      <SegmentedField
        label="Eye"
        options={TESTED_EYE_OPTIONS}
        value={eye}
        onChange={setEye}
      />
      <SegmentedField
        label="Glasses or contact lenses"
        options={CORRECTION_OPTIONS}
        value={correction}
        onChange={setCorrection}
      />
    </Dialog>
  );
}

/** The questions around a test: what is being tested, and whether to discard unsaved answers. */
export function SessionDialogs<Run>(
  props: SessionDialogsProps<Run>,
): ReactElement {
  const { openDialog, hasUnsavedWork, closeDialog, exit } = props.controller;
  return (
    <>
      {openDialog === 'start' && <StartDialog {...props} />}
      {openDialog === 'discard' && (
        <Dialog
          title="Discard this test?"
          message={LOSS_MESSAGE}
          cancelLabel="Keep"
          onCancel={closeDialog}
          confirm={{ label: 'Discard', variant: 'destructive', onPress: exit }}
        />
      )}
      <LeaveGuard isEnabled={hasUnsavedWork} message={LOSS_MESSAGE} />
    </>
  );
}
