import type { ReactElement } from 'react';
import { z } from 'zod';

import { SessionDialogs } from '../../../../components/chart/session/SessionDialogs';
import { SessionResult } from '../../../../components/chart/session/SessionResult';
import { useTestSession } from '../../../../components/chart/session/useTestSession';
import { listOptions } from '../../../../components/ui/option';
import { SegmentedField } from '../../../../components/ui/SegmentedField';
import { CHART_DISTANCE_RANGE } from '../../../../core/distance';
import { LANDOLT_C } from '../../../../core/optotypes/landoltC';
import { SLOAN_LETTERS } from '../../../../core/optotypes/sloan';
import { TUMBLING_E } from '../../../../core/optotypes/tumblingE';
import {
  useDistanceUnit,
  usePreference,
} from '../../../../hooks/usePreference';
import { useTestDistance } from '../../../../hooks/useTestDistance';
import type { Preference } from '../../../../store/preferenceDefinitions';
import type { ToolScreenProps } from '../../../../types/tool';
import { summarizeAdaptiveRun } from '../../core/adaptiveResult';
import {
  ADAPTIVE_TRIAL_COUNT,
  getNextLogMar,
  startAdaptiveRun,
  type AdaptiveRun,
} from '../../core/adaptiveThreshold';
import { ADAPTIVE_METHOD } from '../../core/methods';
import { PracticeView } from './PracticeView';
import { TrialView } from './TrialView';

const OPTOTYPE_SETS = {
  landoltC: LANDOLT_C,
  tumblingE: TUMBLING_E,
  sloan: SLOAN_LETTERS,
};

type SetName = keyof typeof OPTOTYPE_SETS;

const SET_LABELS: Record<SetName, string> = {
  landoltC: 'Landolt C',
  tumblingE: 'Tumbling E',
  sloan: 'Letters',
};

const SET_NAME: Preference<SetName> = {
  key: 'adaptiveAcuity:optotypeSet',
  schema: z.enum(['landoltC', 'tumblingE', 'sloan']),
  defaultValue: 'landoltC',
};

export default function AdaptiveAcuityScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const unit = useDistanceUnit();
  const distance = useTestDistance(tool.id, 3000, CHART_DISTANCE_RANGE);
  const [setName, storeSetName] = usePreference(SET_NAME);
  const controller = useTestSession<AdaptiveRun>(distance, [
    { label: 'Optotypes', value: SET_LABELS[setName] },
  ]);
  const { session } = controller;
  const optotypeSet = OPTOTYPE_SETS[setName];
  const viewProps = { tool, distance, optotypeSet };

  function renderStep(): ReactElement {
    if (!session) {
      return (
        <PracticeView
          {...viewProps}
          settingsForm={
            <SegmentedField
              label="Optotypes"
              hint="More alternatives give a narrower interval"
              options={listOptions(SET_LABELS)}
              value={setName}
              onChange={storeSetName}
            />
          }
          onStart={range =>
            controller.requestStart(
              startAdaptiveRun(range, optotypeSet.optotypes.length),
            )
          }
        />
      );
    }
    const logMar = getNextLogMar(session.run);
    return logMar === null ? (
      <SessionResult
        tool={tool}
        method={ADAPTIVE_METHOD}
        summary={summarizeAdaptiveRun(session.run, session.eye, unit)}
        controller={controller}
        session={session}
      />
    ) : (
      <TrialView
        {...viewProps}
        controller={controller}
        session={session}
        logMar={logMar}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <SessionDialogs
        controller={controller}
        message={`There are ${ADAPTIVE_TRIAL_COUNT} optotypes. Enter each answer as the patient gives it, and ask for a guess when they are unsure.`}
      />
    </>
  );
}
