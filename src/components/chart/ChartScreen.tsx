import {
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import Svg from 'react-native-svg';

import {
  ACUITY_LINES,
  formatDecimalAcuity,
  formatLogMar,
  formatSnellen,
} from '../../core/acuityNotation';
import { CHART_COLORS } from '../../core/chart/chartColors';
import { drawOptotypes } from '../../core/chart/drawOptotypes';
import {
  countFittingOptotypes,
  getLineStatus,
  layOutLine,
  type ChartGeometry,
} from '../../core/chart/lineLayout';
import { CHART_DISTANCE_RANGE } from '../../core/distance';
import { clamp, type Size } from '../../core/math';
import { createRandom, createSeed } from '../../core/random';
import { useDisplayScale } from '../../hooks/useDisplayScale';
import { useDistanceUnit, usePreference } from '../../hooks/usePreference';
import { useTestDistance } from '../../hooks/useTestDistance';
import type { ToolScreenProps } from '../../types/tool';
import { StimulusFrame } from '../stimulus/StimulusFrame';
import { MessageView } from '../ui/MessageView';
import { Pill } from '../ui/Pill';
import { AnswerKey } from './AnswerKey';
import type { ChartDefinition } from './chartDefinition';
import { ChartGestures } from './ChartGestures';
import { createChartPreference, type ChartSettings } from './chartSettings';
import { ChartSettingsForm } from './ChartSettingsForm';
import { LineStrip } from './LineStrip';
import { OptotypeLine } from './OptotypeLine';

const UNAVAILABLE_LINE_MESSAGES = {
  drawable: undefined,
  tooLarge: {
    icon: 'expand-outline',
    title: 'Too large at this distance',
    message: 'Choose a smaller line, or move closer and change the distance.',
  },
  belowResolution: {
    icon: 'grid-outline',
    title: 'Below display resolution',
    message:
      'Choose a larger line, or move further away and change the distance.',
  },
} as const;

const MIRROR_DISTANCE_HINT =
  'The whole optical path: eye to mirror plus mirror to screen';

function ChartScreen({
  tool,
  definition,
}: ToolScreenProps & { definition: ChartDefinition }): ReactElement {
  const { optotypeSet, method } = definition;
  const scale = useDisplayScale();
  const unit = useDistanceUnit();
  const distance = useTestDistance(
    tool.id,
    definition.defaultDistanceMm,
    CHART_DISTANCE_RANGE,
  );
  const preference = useMemo(
    () => createChartPreference(tool.id, definition.hasCrowdingByDefault),
    [tool.id, definition],
  );
  const [settings, setSettings] = usePreference(preference);
  const [seed, setSeed] = useState(createSeed);
  const [showsAnswers, setShowsAnswers] = useState(false);
  const [fieldSize, setFieldSize] = useState<Size | null>(null);

  const { largestLogMar, smallestLogMar, hasCrowding, isMirrored } = settings;
  const logMar = clamp(settings.lineLogMar, smallestLogMar, largestLogMar);
  const lineLogMars = ACUITY_LINES.map(line => line.logMar).filter(
    value => value <= largestLogMar && value >= smallestLogMar,
  );
  const geometry: ChartGeometry | null = fieldSize && {
    optotypeSet,
    distanceMm: distance.distanceMm,
    scale,
    fieldSize,
    hasCrowding,
    isMirrored,
  };
  const getMessage = (
    lineLogMar: number,
  ): (typeof UNAVAILABLE_LINE_MESSAGES)[keyof typeof UNAVAILABLE_LINE_MESSAGES] =>
    geometry
      ? UNAVAILABLE_LINE_MESSAGES[getLineStatus(geometry, lineLogMar)]
      : undefined;
  const message = getMessage(logMar);
  const fittingCount =
    geometry && !message ? countFittingOptotypes(geometry, logMar) : 0;
  const optotypes = drawOptotypes(optotypeSet, createRandom(seed)).slice(
    0,
    settings.layout === 'single' ? Math.min(1, fittingCount) : fittingCount,
  );

  function updateSettings(changes: Partial<ChartSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  function selectLine(lineLogMar: number | undefined): void {
    if (lineLogMar !== undefined) {
      updateSettings({ lineLogMar });
      setSeed(createSeed());
    }
  }

  function renderLine({ width, height }: Size): ReactElement {
    return (
      <ChartGestures
        onStepLine={step =>
          selectLine(lineLogMars[lineLogMars.indexOf(logMar) + step])
        }
        onRandomize={() => setSeed(createSeed())}
      >
        {message && <MessageView {...message} isScrollable={false} />}
        {geometry && !message && (
          <Svg width={width} height={height}>
            <OptotypeLine
              drawing={layOutLine(geometry, logMar, optotypes, {
                x: width / 2,
                y: height / 2,
              })}
              pathKind={optotypeSet.pathKind}
              color={CHART_COLORS.ink}
            />
          </Svg>
        )}
      </ChartGestures>
    );
  }

  return (
    <StimulusFrame
      tool={tool}
      method={method}
      backgroundColor={CHART_COLORS.background}
      readings={[
        { label: 'logMAR', value: formatLogMar(logMar) },
        { label: 'Snellen', value: formatSnellen(logMar, unit) },
        { label: 'Decimal', value: formatDecimalAcuity(logMar) },
      ]}
      distance={distance}
      distanceHint={isMirrored ? MIRROR_DISTANCE_HINT : undefined}
      cameraDistance={isMirrored ? 'disabled' : 'enabled'}
      pills={
        isMirrored && (
          <Pill kind="warning" icon="swap-horizontal" label="Mirrored" />
        )
      }
      controls={
        <LineStrip
          lines={lineLogMars.map(value => ({
            logMar: value,
            unavailableReason: getMessage(value)?.title,
          }))}
          selectedLogMar={logMar}
          onSelect={selectLine}
        />
      }
      actions={[
        {
          icon: 'swap-horizontal',
          label: 'Mirror',
          isActive: isMirrored,
          onPress: () => updateSettings({ isMirrored: !isMirrored }),
        },
        {
          icon: 'eye-outline',
          label: 'Answers',
          isActive: showsAnswers,
          onPress: () => setShowsAnswers(!showsAnswers),
        },
      ]}
      settings={
        <ChartSettingsForm
          tool={tool}
          settings={settings}
          onChange={updateSettings}
        />
      }
      overlay={
        showsAnswers &&
        optotypes.length > 0 && <AnswerKey optotypes={optotypes} />
      }
      onFieldSizeChange={setFieldSize}
      renderStimulus={renderLine}
    />
  );
}

/** The default export of a chart's module. */
export function createChartScreen(
  definition: ChartDefinition,
): ComponentType<ToolScreenProps> {
  return function DefinedChartScreen(props) {
    return <ChartScreen {...props} definition={definition} />;
  };
}
