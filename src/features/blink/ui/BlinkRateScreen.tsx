import { useState, type ReactElement } from 'react';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import {
  TestIntroScreen,
  type Instruction,
} from '../../../components/tool/TestIntroScreen';
import { FormField } from '../../../components/ui/FormField';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import {
  OptionCards,
  type CardOption,
} from '../../../components/ui/OptionCards';
import { SegmentedField } from '../../../components/ui/SegmentedField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { ToolScreenProps } from '../../../types/tool';
import { BLINK_RATE_METHOD } from '../core/blinkMethod';
import { BLINK_NORMS, type BlinkActivity } from '../core/blinkRate';
import { CameraCountingScreen, CountingScreen } from './CountingScreen';
import { createBlinkResult } from './createBlinkResult';
import { useBlinkCounter } from './useBlinkCounter';

const ACTIVITY_OPTIONS: CardOption<BlinkActivity>[] = [
  {
    value: 'rest',
    label: BLINK_NORMS.rest.label,
    description: 'Looking ahead in silence',
  },
  { value: 'conversation', label: BLINK_NORMS.conversation.label },
  { value: 'reading', label: BLINK_NORMS.reading.label },
];

const DURATION_OPTIONS = [30, 60].map(value => ({
  value,
  label: `${value} s`,
}));

const INSTRUCTIONS: Instruction[] = [
  {
    icon: 'hand-left-outline',
    title: 'Tap once for each blink',
    subtitle: 'Watch the patient, and keep a thumb on the large button.',
  },
];

export default function BlinkRateScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const [activity, setActivity] = useState<BlinkActivity | null>(null);
  const [durationSeconds, setDurationSeconds] = useState(60);
  const [isYoungChild, setIsYoungChild] = useState(false);
  const [showsCamera, setShowsCamera] = useState(false);
  const [isSetUp, setIsSetUp] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const counter = useBlinkCounter(durationSeconds);

  if (!isSetUp || !activity) {
    return (
      <TestIntroScreen
        tool={tool}
        method={BLINK_RATE_METHOD}
        instructions={INSTRUCTIONS}
        start={{
          label: 'Continue',
          isDisabled: !activity,
          onPress: () => setIsSetUp(true),
        }}
      >
        <FormField label="What is the patient doing?">
          <OptionCards
            label="Activity"
            options={ACTIVITY_OPTIONS}
            value={activity}
            onChange={setActivity}
          />
        </FormField>
        <SegmentedField
          label="Count for"
          options={DURATION_OPTIONS}
          value={durationSeconds}
          onChange={setDurationSeconds}
        />
        <SwitchRow
          label="Child under 10 years"
          description="The adult ranges do not apply"
          value={isYoungChild}
          onChange={setIsYoungChild}
        />
        <SwitchRow
          label="Show the camera"
          description="Watch the patient on screen. Nothing is recorded."
          value={showsCamera}
          onChange={setShowsCamera}
        />
      </TestIntroScreen>
    );
  }

  function repeatCount(): void {
    counter.reset();
    setIsSaved(false);
  }

  function renderStep(chosenActivity: BlinkActivity): ReactElement {
    if (counter.status === 'finished') {
      return (
        <TestResultScreen
          tool={tool}
          result={createBlinkResult(counter.blinkCount, {
            activity: chosenActivity,
            durationSeconds,
            isYoungChild,
          })}
          secondaryAction={{ label: 'Repeat', onPress: repeatCount }}
          onSaved={() => setIsSaved(true)}
        />
      );
    }
    const countingProps = {
      tool,
      counter,
      durationSeconds,
      onBack:
        counter.status === 'counting' ? undefined : () => setIsSetUp(false),
    };
    return showsCamera ? (
      <CameraCountingScreen
        {...countingProps}
        onCloseCamera={() => setShowsCamera(false)}
      />
    ) : (
      <CountingScreen {...countingProps} />
    );
  }

  return (
    <>
      {renderStep(activity)}
      <LeaveGuard
        isEnabled={
          counter.status === 'counting' ||
          (counter.status === 'finished' && !isSaved)
        }
        message="This count will be lost."
      />
    </>
  );
}
