import type { ReactElement } from 'react';

import {
  calculateRowScore,
  getNextPosition,
  type ScoringRun,
} from '../../core/chart/rowScoring';
import { BrowsingView } from './BrowsingView';
import type { ChartViewProps } from './chartViewProps';
import { ScoringView } from './ScoringView';
import { SessionDialogs } from './session/SessionDialogs';
import { SessionResult } from './session/SessionResult';
import { useTestSession } from './session/useTestSession';

/** The one chart engine: browsing the levels of `model`, scoring them, and the result. */
export function ChartView(props: ChartViewProps): ReactElement {
  const { tool, method, distance, conditions, warnings = [] } = props;
  const controller = useTestSession<ScoringRun>(distance, conditions);
  const { session } = controller;

  function renderStep(): ReactElement {
    if (!session) {
      return (
        <BrowsingView
          {...props}
          onScore={levels =>
            controller.requestStart({
              protocol: props.model.protocol,
              levels,
              startLevel: props.level,
              rows: [],
            })
          }
        />
      );
    }
    const position = getNextPosition(session.run);
    if (position) {
      return (
        <ScoringView
          {...props}
          controller={controller}
          session={session}
          position={position}
        />
      );
    }
    const summary = props.summarizeScore(
      calculateRowScore(session.run),
      session.eye,
    );
    return (
      <SessionResult
        tool={tool}
        method={method}
        summary={{
          ...summary,
          warnings: [...(summary.warnings ?? []), ...warnings],
        }}
        controller={controller}
        session={session}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <SessionDialogs
        controller={controller}
        message={`Scoring starts at ${props.levelName.toLowerCase()} ${props.formatLevel(props.level)}. Tap what the patient misses, then Next.`}
      />
    </>
  );
}
