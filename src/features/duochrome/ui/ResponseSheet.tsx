import { useState, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import { Illustration } from '../../../components/ui/Illustration';
import { listOptions } from '../../../components/ui/option';
import { OptionCards } from '../../../components/ui/OptionCards';
import { SegmentedField } from '../../../components/ui/SegmentedField';
import { Sheet } from '../../../components/ui/Sheet';
import { TESTED_EYE_OPTIONS } from '../../../core/eye';
import { createEllipsePath } from '../../../core/shapePath';
import type { TestedEye } from '../../../types/records';
import { DUOCHROME_COLORS } from '../core/duochromeChart';
import {
  RESPONSE_LABELS,
  type DuochromeResponse,
} from '../core/duochromeResult';

export interface DuochromeFinding {
  eye: TestedEye;
  response: DuochromeResponse;
}

const HALF_SIZE = 44;
const FAINT_OPACITY = 0.25;

function ResponsePicture({
  response,
}: {
  response: DuochromeResponse;
}): ReactElement {
  const colors = ['red', 'green'] as const;
  return (
    <Illustration
      label={RESPONSE_LABELS[response]}
      width={2 * HALF_SIZE}
      height={HALF_SIZE}
    >
      {colors.map((color, index) => (
        <Rect
          key={color}
          x={index * HALF_SIZE}
          width={HALF_SIZE}
          height={HALF_SIZE}
          fill={DUOCHROME_COLORS[color]}
        />
      ))}
      {colors.map((color, index) => (
        <Path
          key={color}
          d={createEllipsePath((index + 0.5) * HALF_SIZE, HALF_SIZE / 2, 10)}
          fill="none"
          stroke={DUOCHROME_COLORS.ink}
          strokeWidth={5}
          strokeOpacity={
            response === color || response === 'equal' ? 1 : FAINT_OPACITY
          }
        />
      ))}
    </Illustration>
  );
}

const RESPONSE_OPTIONS = listOptions(RESPONSE_LABELS).map(option => ({
  ...option,
  picture: <ResponsePicture response={option.value} />,
}));

interface ResponseSheetProps {
  onSubmit: (finding: DuochromeFinding) => void;
  onClose: () => void;
}

/** Open while mounted, so that each finding starts with nothing chosen. */
export function ResponseSheet({
  onSubmit,
  onClose,
}: ResponseSheetProps): ReactElement {
  const [eye, setEye] = useState<TestedEye | null>(null);
  const [response, setResponse] = useState<DuochromeResponse | null>(null);
  return (
    <Sheet title="Record the answer" isOpen onClose={onClose}>
      <SegmentedField
        label="Eye"
        options={TESTED_EYE_OPTIONS}
        value={eye}
        onChange={setEye}
      />
      <FormField label="Which letters are clearer?">
        <OptionCards
          label="Clearer letters"
          options={RESPONSE_OPTIONS}
          value={response}
          onChange={setResponse}
          columnCount={3}
        />
      </FormField>
      <Button
        label="Show result"
        isDisabled={!eye || !response}
        onPress={() => eye && response && onSubmit({ eye, response })}
      />
    </Sheet>
  );
}
