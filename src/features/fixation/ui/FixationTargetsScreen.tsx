import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { listOptions } from '../../../components/ui/option';
import { Sheet } from '../../../components/ui/Sheet';
import { usePreference } from '../../../hooks/usePreference';
import type { ToolScreenProps } from '../../../types/tool';
import { getCharacter, getNextCharacter } from '../core/characters/characters';
import { TARGET_BACKGROUND_COLOR } from '../core/characters/palette';
import { FIXATION_TARGETS_METHOD } from '../core/methods';
import { FIXATION_FORM } from '../core/observations';
import type { TargetPathId } from '../core/targetPath';
import { CharacterPicker } from './CharacterPicker';
import { MovingTarget } from './MovingTarget';
import { ObservationSheet } from './ObservationSheet';
import {
  SIZE_LABELS,
  SPEED_LABELS,
  TARGET_SETTINGS,
  TargetSettingsForm,
  type TargetSettings,
} from './TargetSettingsForm';

const PATH_LABELS: Record<TargetPathId, string> = {
  still: 'Still',
  horizontal: 'Side to side',
  gaze: 'Nine gazes',
};

export default function FixationTargetsScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const [settings, setSettings] = usePreference(TARGET_SETTINGS);
  const [isPaused, setIsPaused] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const character = getCharacter(settings.characterId);

  function updateSettings(changes: Partial<TargetSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  return (
    <>
      <StimulusFrame
        tool={tool}
        method={FIXATION_TARGETS_METHOD}
        backgroundColor={TARGET_BACKGROUND_COLOR}
        isDark
        controls={
          <View style={styles.paths}>
            <ChipGroup
              label="Movement"
              options={listOptions(PATH_LABELS)}
              value={settings.pathId}
              onChange={pathId => updateSettings({ pathId })}
            />
          </View>
        }
        actions={[
          {
            icon: 'happy-outline',
            label: 'Characters',
            onPress: () => setIsPickerOpen(true),
          },
          {
            icon: isPaused ? 'play' : 'pause',
            label: isPaused ? 'Play' : 'Pause',
            onPress: () => setIsPaused(!isPaused),
          },
          {
            icon: 'create-outline',
            label: 'Record',
            onPress: () => setIsRecording(true),
          },
        ]}
        settings={
          <TargetSettingsForm settings={settings} onChange={updateSettings} />
        }
        renderStimulus={fieldSize => (
          <MovingTarget
            character={character}
            settings={settings}
            fieldSize={fieldSize}
            isPaused={isPaused}
            onPress={() =>
              updateSettings({ characterId: getNextCharacter(character).id })
            }
          />
        )}
      />
      <Sheet
        title="Characters"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <CharacterPicker
          characterId={character.id}
          onChange={characterId => {
            updateSettings({ characterId });
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
      <ObservationSheet
        toolId={tool.id}
        method={FIXATION_TARGETS_METHOD}
        inputs={[
          { label: 'Target size', value: SIZE_LABELS[settings.size] },
          { label: 'Movement', value: PATH_LABELS[settings.pathId] },
          { label: 'Speed', value: SPEED_LABELS[settings.speed] },
        ]}
        form={FIXATION_FORM}
        isOpen={isRecording}
        onClose={() => setIsRecording(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ paths: { alignItems: 'center' } });
