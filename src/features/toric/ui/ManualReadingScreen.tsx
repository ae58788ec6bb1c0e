import { useState, type ReactElement } from 'react';

import { PendingResultCard } from '../../../components/calculator/PendingResultCard';
import { MethodRow } from '../../../components/result/MethodSheet';
import { ResultView } from '../../../components/result/ResultView';
import { SaveResultButtons } from '../../../components/result/SaveResultButtons';
import { ToolHeader } from '../../../components/tool/ToolHeader';
import { Button } from '../../../components/ui/Button';
import { FooterColumn, ScrollColumn } from '../../../components/ui/Column';
import { ListRow } from '../../../components/ui/ListRow';
import { NumberField } from '../../../components/ui/NumberField';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { formatAxis } from '../../../core/angles';
import type { ToolDefinition } from '../../../types/tool';
import { TARGET_AXIS_RULE } from '../core/toricAlignment';
import { TORIC_ALIGNMENT_METHOD } from '../core/toricMethod';
import { createToricDraft } from './createToricDraft';
import { StageAndEyeControls } from './StageAndEyeControls';
import { TargetDialog } from './TargetDialog';
import { useRotationCalculator } from './useRotationCalculator';
import {
  isEyeSwitch,
  parseAxisDeg,
  type ToricSetup,
  type UpdateToricSetup,
} from './useToricSetup';

const MEASURED_AXIS_RULE = { ...TARGET_AXIS_RULE, label: 'Measured axis' };

interface ManualReadingScreenProps {
  tool: ToolDefinition;
  setup: ToricSetup;
  onChangeSetup: UpdateToricSetup;
}

/** Records an axis read at the slit lamp, when the camera or the sensor is missing. */
export function ManualReadingScreen({
  tool,
  setup,
  onChangeSetup,
}: ManualReadingScreenProps): ReactElement {
  const { stage, eye, targetAxisDeg } = setup;
  const [axisText, setAxisText] = useState('');
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const measuredAxisDeg = parseAxisDeg(axisText);
  const measurement =
    eye && targetAxisDeg !== null && measuredAxisDeg !== null
      ? { stage, eye, targetAxisDeg, measuredAxisDeg, measuredRollDeg: 0 }
      : null;
  const draft =
    measurement &&
    createToricDraft(tool.id, measurement, {
      source: 'manual',
      isHeadLevelChecked: false,
    });
  const calculatorAction = useRotationCalculator(measurement);

  function changeSetup(changes: Partial<ToricSetup>): void {
    if (isEyeSwitch(setup, changes)) {
      setAxisText('');
    }
    onChangeSetup(changes);
  }

  return (
    <Screen avoidsKeyboard>
      <ToolHeader tool={tool} />
      <ScrollColumn width="form">
        <StageAndEyeControls setup={setup} onChange={changeSetup} />
        <RowGroup>
          <ListRow
            icon="locate-outline"
            title="Set target axis"
            subtitle={
              targetAxisDeg === null ? 'Not set' : formatAxis(targetAxisDeg)
            }
            onPress={() => setIsEditingTarget(true)}
          />
        </RowGroup>
        <NumberField
          rule={MEASURED_AXIS_RULE}
          keyboardType="number-pad"
          hint="0 to 180°, as read at the slit lamp"
          value={axisText}
          onChangeText={setAxisText}
        />
        {draft ? (
          <ResultView summary={draft.outputs} method={draft.method} />
        ) : (
          <PendingResultCard
            title="The result appears here"
            message="Choose the eye, then give the target and the measured axis."
            isError={false}
          />
        )}
        {stage === 'postop' && <Button {...calculatorAction} />}
        <MethodRow method={TORIC_ALIGNMENT_METHOD} />
      </ScrollColumn>
      <FooterColumn>
        <SaveResultButtons draft={draft} />
      </FooterColumn>
      {isEditingTarget && (
        <TargetDialog
          setup={setup}
          onChange={changeSetup}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </Screen>
  );
}
