import { useCallback, useState, type ReactElement } from 'react';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { ListRow } from '../../../components/ui/ListRow';
import { NumberField } from '../../../components/ui/NumberField';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Section } from '../../../components/ui/Section';
import { Typography } from '../../../components/ui/Typography';
import { formatAxis } from '../../../core/angles';
import { EYE_LABELS, getFellowEye } from '../../../core/eye';
import { formatTimestamp } from '../../../core/resultText';
import { useAsyncData } from '../../../hooks/useAsyncData';
import { useServices } from '../../../services/ServicesContext';
import type { Eye } from '../../../types/records';
import { TARGET_AXIS_RULE } from '../core/toricAlignment';
import {
  parseAxisDeg,
  type ToricSetup,
  type UpdateToricSetup,
} from './useToricSetup';

const PAGE_SIZE = 4;

interface PreopReadingListProps {
  eye: Eye | null;
  onChoose: UpdateToricSetup;
}

/** Lists only `eye`. With no eye chosen it lists both, and a choice sets the eye too. */
function PreopReadingList({
  eye,
  onChoose,
}: PreopReadingListProps): ReactElement | null {
  const { repository } = useServices();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [readings, reload] = useAsyncData(
    useCallback(() => repository.listToricReadings(), [repository]),
  );
  if (readings.status === 'loading') {
    return null;
  }
  if (readings.status === 'failed') {
    return (
      <>
        <Banner kind="error" message="Could not load the pre-op readings." />
        <Button variant="text" label="Try again" onPress={reload} />
      </>
    );
  }
  const preopReadings = readings.data.filter(({ stage }) => stage === 'preop');
  const matches = preopReadings.filter(item => (eye ?? item.eye) === item.eye);
  return (
    <Section title="Or use a saved pre-op target">
      {matches.length > 0 ? (
        <RowGroup>
          {matches.slice(0, visibleCount).map(reading => (
            <ListRow
              key={reading.id}
              icon="bookmark-outline"
              title={reading.label}
              subtitle={`${EYE_LABELS[reading.eye]} · ${formatAxis(reading.targetAxisDeg)}\n${formatTimestamp(reading.createdAt)}`}
              onPress={() =>
                onChoose({
                  eye: reading.eye,
                  targetAxisDeg: reading.targetAxisDeg,
                })
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Typography color="secondary">None saved yet.</Typography>
      )}
      {matches.length > visibleCount && (
        <Button
          variant="text"
          label="Show older readings"
          onPress={() => setVisibleCount(count => 2 * count)}
        />
      )}
      {eye && matches.length < preopReadings.length && (
        <Typography variant="caption" color="secondary">
          Readings of the {getFellowEye(eye)} eye are not listed.
        </Typography>
      )}
    </Section>
  );
}

interface TargetDialogProps {
  setup: ToricSetup;
  onChange: UpdateToricSetup;
  onClose: () => void;
}

export function TargetDialog({
  setup: { stage, eye, targetAxisDeg: initialAxisDeg },
  onChange,
  onClose,
}: TargetDialogProps): ReactElement {
  const [text, setText] = useState(String(initialAxisDeg ?? ''));
  const targetAxisDeg = parseAxisDeg(text);

  function applyChanges(changes: Partial<ToricSetup>): void {
    onChange(changes);
    onClose();
  }

  function submitText(): void {
    if (targetAxisDeg !== null) {
      applyChanges({ targetAxisDeg });
    }
  }

  return (
    <Dialog
      title={eye ? `Target for the ${eye} eye` : 'Target'}
      onCancel={onClose}
      confirm={{
        label: 'Set target',
        isDisabled: targetAxisDeg === null,
        onPress: submitText,
      }}
    >
      <NumberField
        rule={TARGET_AXIS_RULE}
        keyboardType="number-pad"
        autoFocus={stage === 'preop'}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      {stage === 'postop' && (
        <PreopReadingList eye={eye} onChoose={applyChanges} />
      )}
    </Dialog>
  );
}
