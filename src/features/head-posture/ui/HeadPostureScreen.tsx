import { useState, type ReactElement } from 'react';

import { TestResultScreen } from '../../../components/result/TestResultScreen';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import type { ToolScreenProps } from '../../../types/tool';
import type { HeadPosture } from '../core/headPosture';
import { HEAD_POSTURE_METHOD } from '../core/headPostureMethod';
import { createPostureSummary } from './createPostureSummary';
import { ManualPostureScreen } from './manualPosture';
import { PostureCameraScreen } from './PostureCameraScreen';

export default function HeadPostureScreen({
  tool,
  params,
}: ToolScreenProps): ReactElement {
  const [isManual, setIsManual] = useState(false);
  const [posture, setPosture] = useState<HeadPosture | null>(null);
  const [savedPosture, setSavedPosture] = useState<HeadPosture | null>(null);

  if (isManual) {
    return <ManualPostureScreen tool={tool} params={params} />;
  }
  if (!posture) {
    return (
      <PostureCameraScreen
        title={tool.title}
        onRecord={setPosture}
        onManualEntry={() => setIsManual(true)}
      />
    );
  }
  return (
    <TestResultScreen
      tool={tool}
      result={{
        inputs: [{ label: 'Measured with', value: 'Motion sensors' }],
        outputs: createPostureSummary(posture),
        method: HEAD_POSTURE_METHOD,
      }}
      secondaryAction={{ label: 'Repeat', onPress: () => setPosture(null) }}
      onSaved={() => setSavedPosture(posture)}
    >
      <LeaveGuard
        isEnabled={posture !== savedPosture}
        message="This measurement will be lost."
      />
    </TestResultScreen>
  );
}
