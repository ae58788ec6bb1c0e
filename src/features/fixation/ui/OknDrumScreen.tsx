import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/stimulus/ActionBar';
import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { useTestConditions } from '../../../components/stimulus/useTestConditions';
import { MessageView } from '../../../components/ui/MessageView';
import { listOptions } from '../../../components/ui/option';
import { formatCompact } from '../../../core/formatNumber';
import type { Size } from '../../../core/math';
import { useDisplayScale } from '../../../hooks/useDisplayScale';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useDistanceUnit, usePreference } from '../../../hooks/usePreference';
import { useTestDistance } from '../../../hooks/useTestDistance';
import { spacing } from '../../../theme';
import type { IconSource } from '../../../types/icon';
import type { ToolScreenProps } from '../../../types/tool';
import {
  calculateDrumGeometry,
  calculateFrequencyHz,
  DEFAULT_DRUM_DISTANCE_MM,
  DRUM_COLORS,
  DRUM_DISTANCE_RANGE,
  findDrumProblem,
  formatSpeed,
  formatStripeWidth,
  type DrumDirection,
  type DrumSettings,
} from '../core/drum';
import { OKN_DRUM_METHOD } from '../core/methods';
import { OKN_FORM } from '../core/observations';
import { DRUM_SETTINGS, DrumSettingsForm } from './DrumSettingsForm';
import { DrumStripes } from './DrumStripes';
import { ObservationSheet } from './ObservationSheet';

const DIRECTION_OPTIONS = listOptions<DrumDirection>({
  left: 'Left',
  right: 'Right',
  up: 'Up',
  down: 'Down',
});

const DIRECTION_ICONS: Record<DrumDirection, IconSource> = {
  left: 'arrow-back',
  right: 'arrow-forward',
  up: 'arrow-up',
  down: 'arrow-down',
};

export default function OknDrumScreen({ tool }: ToolScreenProps): ReactElement {
  const scale = useDisplayScale();
  const unit = useDistanceUnit();
  const isForeground = useIsForeground();
  const distance = useTestDistance(
    tool.id,
    DEFAULT_DRUM_DISTANCE_MM,
    DRUM_DISTANCE_RANGE,
  );
  const testConditions = useTestConditions(distance);
  const [settings, setSettings] = usePreference(DRUM_SETTINGS);
  const [fieldSize, setFieldSize] = useState<Size | null>(null);
  const [status, setStatus] = useState<'warning' | 'running' | 'paused'>(
    'warning',
  );
  const [isRecording, setIsRecording] = useState(false);

  const conditions = fieldSize && {
    ...settings,
    distanceMm: distance.distanceMm,
    scale,
    fieldSize,
  };
  const problem = conditions && findDrumProblem(conditions, unit);
  const isRunning = status === 'running';
  // The stripes never resume without a press, because they can provoke a seizure.
  if (isRunning && (problem || isRecording || !isForeground)) {
    setStatus('paused');
  }
  const toggleRunning = (): void => setStatus(isRunning ? 'paused' : 'running');
  const readings = [
    { label: 'Stripe', value: formatStripeWidth(settings.stripeWidthDeg) },
    { label: 'Speed', value: formatSpeed(settings.speedDegPerS) },
    {
      label: 'Frequency',
      value: `${formatCompact(calculateFrequencyHz(settings), 1)} Hz`,
    },
  ];

  function updateSettings(changes: Partial<DrumSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  function renderField(): ReactElement | null {
    if (problem) {
      return <MessageView icon="alert-circle-outline" {...problem} />;
    }
    if (status === 'warning') {
      return (
        <MessageView
          icon="warning-outline"
          title="Photosensitivity warning"
          message="Moving stripes can provoke a seizure. Ask about photosensitive epilepsy before you start."
        />
      );
    }
    return (
      conditions && (
        <Pressable
          role="button"
          aria-label={isRunning ? 'Pause the stripes' : 'Start the stripes'}
          onPress={toggleRunning}
          style={StyleSheet.absoluteFill}
        >
          <DrumStripes
            geometry={calculateDrumGeometry(conditions)}
            isRunning={isRunning}
          />
        </Pressable>
      )
    );
  }

  return (
    <>
      <StimulusFrame
        tool={tool}
        method={OKN_DRUM_METHOD}
        backgroundColor={DRUM_COLORS.dark}
        isDark
        readings={readings}
        distance={distance}
        controls={
          <View style={styles.directions}>
            <ActionBar
              actions={DIRECTION_OPTIONS.map(({ value, label }) => ({
                icon: DIRECTION_ICONS[value],
                label,
                isActive: value === settings.direction,
                onPress: () => updateSettings({ direction: value }),
              }))}
            />
          </View>
        }
        actions={[
          {
            icon: isRunning ? 'pause' : 'play',
            label: isRunning ? 'Pause' : 'Start',
            isActive: !isRunning && !problem,
            isDisabled: problem !== null,
            onPress: toggleRunning,
          },
          {
            icon: 'create-outline',
            label: 'Record',
            isDisabled: problem !== null,
            onPress: () => setIsRecording(true),
          },
        ]}
        settings={
          <DrumSettingsForm
            settings={settings}
            problem={problem}
            onChange={updateSettings}
          />
        }
        onFieldSizeChange={setFieldSize}
        renderStimulus={renderField}
      />
      <ObservationSheet
        toolId={tool.id}
        method={OKN_DRUM_METHOD}
        inputs={[...readings, ...testConditions]}
        form={OKN_FORM}
        isOpen={isRecording}
        onClose={() => setIsRecording(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  directions: { paddingVertical: spacing.xs },
});
