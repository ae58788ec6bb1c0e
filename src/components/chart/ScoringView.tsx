import { useState, type ReactElement } from 'react';

import { CHART_COLORS } from '../../core/chart/chartColors';
import {
  recordMarks,
  type ScoringPosition,
  type ScoringRun,
} from '../../core/chart/rowScoring';
import { StimulusFrame } from '../stimulus/StimulusFrame';
import { Pill } from '../ui/Pill';
import { ChartCanvas } from './ChartCanvas';
import type { ChartViewProps } from './chartViewProps';
import { MarkingRow } from './MarkingRow';
import { SessionPills } from './session/SessionPills';
import type { SessionController, TestSession } from './session/useTestSession';
import { UnavailableMessage } from './UnavailableMessage';
import { useChartPage } from './useChartPage';

interface ScoringViewProps extends ChartViewProps {
  controller: SessionController<ScoringRun>;
  session: TestSession<ScoringRun>;
  position: ScoringPosition;
}

/** The chart during scoring: the run chooses the level, and the distance is fixed. */
export function ScoringView(props: ScoringViewProps): ReactElement {
  const { controller, session } = props;
  const { run, seed } = session;
  const { level, firstIndex } = props.position;
  const { rowLength } = run.protocol;
  const { setFieldSize, getStatus, page, showsAnswers, answersAction } =
    useChartPage(props, { level, seed, firstScoredIndex: firstIndex });
  const answers = page?.rows[0]?.answers ?? [];
  // Kept here, because hiding the controls unmounts the marking row.
  const [missedIndexes, setMissedIndexes] = useState<readonly number[]>([]);
  const marks = answers.map((_, index) => !missedIndexes.includes(index));

  function toggleMark(index: number): void {
    setMissedIndexes(
      marks[index]
        ? [...missedIndexes, index]
        : missedIndexes.filter(other => other !== index),
    );
  }

  function submitMarks(pageMarks: readonly boolean[]): void {
    setMissedIndexes([]);
    controller.advance(recordMarks(run, pageMarks));
  }

  function undoPage(): void {
    setMissedIndexes([]);
    controller.undo();
  }

  return (
    <StimulusFrame
      tool={props.tool}
      method={props.method}
      backgroundColor={CHART_COLORS.background}
      forcesMaxBrightness={props.forcesMaxBrightness}
      readings={props.listReadings(level)}
      pills={
        <>
          <SessionPills eye={session.eye} distance={props.distance} />
          {props.getLevelPillLabel && (
            <Pill label={props.getLevelPillLabel(level)} />
          )}
          {answers.length > 0 && answers.length < rowLength && (
            <Pill
              label={`${answers.length > 1 ? `${firstIndex + 1}–` : ''}${firstIndex + answers.length} of ${rowLength}`}
            />
          )}
        </>
      }
      controls={
        <MarkingRow
          answers={answers}
          firstIndex={firstIndex}
          showsAnswers={showsAnswers}
          isRightToLeft={page?.isRightToLeft}
          marks={marks}
          onToggle={toggleMark}
          onSubmit={() => submitMarks(marks)}
        />
      }
      actions={[
        {
          icon: 'arrow-undo-outline',
          label: 'Undo',
          isDisabled: !controller.canUndo,
          onPress: undoPage,
        },
        answersAction,
        {
          icon: 'close-circle-outline',
          label: 'None read',
          isDisabled: !page,
          onPress: () => submitMarks(answers.map(() => false)),
        },
        {
          icon: 'flag-outline',
          label: 'Finish',
          isDisabled: !run.rows.some(row => row.marks.length === rowLength),
          onPress: () => controller.advance({ ...run, isStoppedEarly: true }),
        },
      ]}
      overlay={
        !page && (
          <UnavailableMessage status={getStatus(level)} remedy="restoreField" />
        )
      }
      onBack={controller.requestExit}
      onFieldSizeChange={setFieldSize}
      renderStimulus={fieldSize =>
        page && <ChartCanvas page={page} fieldSize={fieldSize} />
      }
    />
  );
}
