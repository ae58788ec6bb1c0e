import { useState, type ReactElement } from 'react';

import { CHART_COLORS } from '../../core/chart/chartColors';
import { createSeed } from '../../core/random';
import { StimulusFrame } from '../stimulus/StimulusFrame';
import { Pill } from '../ui/Pill';
import { AnswerKey } from './AnswerKey';
import { ChartCanvas } from './ChartCanvas';
import { ChartGestures } from './ChartGestures';
import type { ChartViewProps } from './chartViewProps';
import { LevelStrip } from './LevelStrip';
import { RowLabels } from './RowLabels';
import { getUnavailableTitle, UnavailableMessage } from './UnavailableMessage';
import { useChartPage } from './useChartPage';

const MIRROR_DISTANCE_HINT =
  'The whole optical path: eye to mirror plus mirror to screen';

interface BrowsingViewProps extends ChartViewProps {
  /** Called with the levels that can be drawn. */
  onScore: (levels: readonly number[]) => void;
}

/** The chart outside scoring: the clinician chooses the level. */
export function BrowsingView(props: BrowsingViewProps): ReactElement {
  const { model, level, isMirrored, formatLevel } = props;
  const [seed, setSeed] = useState(createSeed);
  const { setFieldSize, getStatus, page, showsAnswers, answersAction } =
    useChartPage(props, { level, seed });
  const isAnyLevelDrawable = model.levels.some(
    other => getStatus(other) === 'drawable',
  );

  function selectLevel(newLevel: number | undefined): void {
    if (newLevel !== undefined) {
      props.onLevelChange(newLevel);
      setSeed(createSeed());
    }
  }

  return (
    <StimulusFrame
      tool={props.tool}
      method={props.method}
      backgroundColor={CHART_COLORS.background}
      forcesMaxBrightness={props.forcesMaxBrightness}
      readings={props.listReadings(level)}
      distance={props.distance}
      distanceHint={isMirrored ? MIRROR_DISTANCE_HINT : undefined}
      cameraDistance={isMirrored ? 'disabled' : 'enabled'}
      pills={
        (props.getLevelPillLabel || isMirrored || props.pills) && (
          <>
            {props.getLevelPillLabel && (
              <Pill label={props.getLevelPillLabel(level)} />
            )}
            {isMirrored && (
              <Pill kind="warning" icon="swap-horizontal" label="Mirrored" />
            )}
            {props.pills}
          </>
        )
      }
      controls={
        <LevelStrip
          items={model.levels.map(other => ({
            level: other,
            label: formatLevel(other),
            isOnScreen: page?.rows.some(row => row.level === other) ?? false,
            unavailableReason: getUnavailableTitle(getStatus(other)),
          }))}
          levelName={props.levelName}
          selectedLevel={level}
          onSelect={selectLevel}
          scale={props.stripScale}
        />
      }
      actions={[
        ...(props.action ? [props.action] : []),
        answersAction,
        {
          icon: 'checkmark-done',
          label: 'Score',
          isDisabled: !page,
          onPress: () =>
            props.onScore(
              model.levels.filter(other => getStatus(other) === 'drawable'),
            ),
        },
      ]}
      settings={props.settingsForm}
      overlay={
        page ? (
          <>
            <RowLabels rows={page.rows} formatLevel={formatLevel} />
            {showsAnswers && (
              <AnswerKey page={page} formatLevel={formatLevel} />
            )}
          </>
        ) : (
          <UnavailableMessage
            status={getStatus(level)}
            remedy={isAnyLevelDrawable ? 'changeLine' : 'changeDistance'}
          />
        )
      }
      onFieldSizeChange={setFieldSize}
      renderStimulus={fieldSize => (
        <ChartGestures
          onStepLevel={step =>
            selectLevel(model.levels[model.levels.indexOf(level) + step])
          }
          onRandomize={() => setSeed(createSeed())}
        >
          {page && <ChartCanvas page={page} fieldSize={fieldSize} />}
        </ChartGestures>
      )}
    />
  );
}
