import { useState, type ReactElement } from 'react';

import { ReferenceField } from '../../../components/camera/ReferenceField';
import {
  TestIntroScreen,
  type Instruction,
} from '../../../components/tool/TestIntroScreen';
import { FormField } from '../../../components/ui/FormField';
import { OptionCards } from '../../../components/ui/OptionCards';
import { SegmentedField } from '../../../components/ui/SegmentedField';
import {
  ADULT_CORNEAL_DIAMETER_MM,
  ADULT_INTERPUPILLARY_DISTANCE_MM,
  INTERPUPILLARY_DISTANCE_RULE,
} from '../../../core/cameraDistance';
import { EYES, TESTED_EYE_OPTIONS } from '../../../core/eye';
import {
  EMPTY_REFERENCE_ENTRY,
  parseReferenceEntry,
} from '../../../core/referenceLength';
import type { ToolDefinition } from '../../../types/tool';
import {
  CORNEA_LABELS,
  type LidSetup,
  type ScaleSource,
} from '../core/lidSteps';
import { LID_PHOTO_METHOD } from '../core/methods';
import { CORNEAL_DIAMETER_RULE } from '../core/rulerEntry';

const SCALE_OPTIONS = [
  ...EYES.map(eye => ({ value: eye, label: CORNEA_LABELS[eye] })),
  { value: 'distance', label: 'Distance estimate' },
] as const;

const CORNEA_FIELD = {
  rule: CORNEAL_DIAMETER_RULE,
  averageMm: ADULT_CORNEAL_DIAMETER_MM,
};

const SEPARATION_FIELD = {
  rule: INTERPUPILLARY_DISTANCE_RULE,
  averageMm: ADULT_INTERPUPILLARY_DISTANCE_MM,
};

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'camera-outline',
    title: 'Take one photo of both eyes',
    subtitle: 'At eye level, with the brow relaxed',
  },
  {
    icon: 'locate-outline',
    title: 'Mark the guided points',
    subtitle: 'With zoom and a loupe',
  },
];

interface LidSetupScreenProps {
  tool: ToolDefinition;
  initialSetup: LidSetup | null;
  startLabel: string;
  onStart: (setup: LidSetup) => void;
}

export function LidSetupScreen({
  tool,
  initialSetup,
  startLabel,
  onStart,
}: LidSetupScreenProps): ReactElement {
  const [testedEye, setTestedEye] = useState(initialSetup?.testedEye ?? null);
  const [scaleSource, setScaleSource] = useState<ScaleSource | null>(
    initialSetup?.scaleSource ?? null,
  );
  const [entry, setEntry] = useState(
    initialSetup
      ? {
          text: `${initialSetup.reference.lengthMm}`,
          isAverage: initialSetup.reference.isAverage,
        }
      : EMPTY_REFERENCE_ENTRY,
  );
  const field = scaleSource === 'distance' ? SEPARATION_FIELD : CORNEA_FIELD;
  const reference = parseReferenceEntry(entry, field.rule);
  const setup = testedEye &&
    scaleSource &&
    reference && { testedEye, scaleSource, reference };

  return (
    <TestIntroScreen
      tool={tool}
      method={LID_PHOTO_METHOD}
      instructions={INSTRUCTIONS}
      start={{
        label: startLabel,
        isDisabled: !setup,
        onPress: () => setup && onStart(setup),
      }}
    >
      <SegmentedField
        label="Measure"
        options={TESTED_EYE_OPTIONS}
        value={testedEye}
        onChange={setTestedEye}
      />
      <FormField
        label="Take the scale from"
        hint={
          scaleSource === 'distance'
            ? 'Also measures both corneas. Not for a squint.'
            : 'Choose a cornea whose full width shows.'
        }
      >
        <OptionCards
          label="Take the scale from"
          columnCount={SCALE_OPTIONS.length}
          options={SCALE_OPTIONS}
          value={scaleSource}
          onChange={newSource => {
            if (newSource !== scaleSource) {
              setScaleSource(newSource);
              setEntry(EMPTY_REFERENCE_ENTRY);
            }
          }}
        />
      </FormField>
      {scaleSource && (
        <ReferenceField {...field} entry={entry} onChange={setEntry} />
      )}
    </TestIntroScreen>
  );
}
