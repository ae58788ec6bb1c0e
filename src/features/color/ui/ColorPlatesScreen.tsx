import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pill';
import { EYE_LABELS, getFellowEye } from '../../../core/eye';
import type { ToolScreenProps } from '../../../types/tool';
import { COLOR_PLATES_METHOD, SCREEN_COLOR_NOTE } from '../core/methods';
import { FIGURE_KIND_LABELS } from '../core/plateFigures';
import { PLATE_BACKGROUND_COLOR } from '../core/platePalettes';
import {
  createPlateResult,
  findResponse,
  formatTally,
  listTestedEyes,
} from '../core/plateResult';
import { PLATE_COUNT } from '../core/plateSeries';
import { ColorTestSteps } from './ColorTestSteps';
import { EyeGate, EyePill } from './EyeGate';
import { PlateField } from './PlateField';
import { usePlateTest } from './usePlateTest';

export default function ColorPlatesScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const test = usePlateTest();
  const { eye, plateIndex, responses } = test;
  const [isResultShown, setIsResultShown] = useState(false);
  const [savedResponses, setSavedResponses] = useState(responses);

  const isLastPlate = plateIndex === PLATE_COUNT - 1;
  const response = findResponse(responses, eye, plateIndex);
  const fellowEye = eye && eye !== 'both' ? getFellowEye(eye) : null;
  const fellowEyeAction =
    fellowEye && !listTestedEyes(responses).includes(fellowEye)
      ? {
          label: EYE_LABELS[fellowEye],
          icon: 'arrow-forward' as const,
          onPress() {
            test.selectEye(fellowEye);
            setIsResultShown(false);
          },
        }
      : undefined;

  function markPlate(isCorrect: boolean): void {
    test.markPlate(isCorrect);
    setIsResultShown(isLastPlate);
  }

  function renderTest(requestRestart: () => void): ReactElement {
    return (
      <StimulusFrame
        tool={tool}
        method={COLOR_PLATES_METHOD}
        backgroundColor={PLATE_BACKGROUND_COLOR}
        forcesMaxBrightness
        readings={[
          { label: 'Plate', value: `${plateIndex + 1} of ${PLATE_COUNT}` },
          { label: 'Read', value: formatTally(responses, eye) },
        ]}
        pills={
          <>
            <EyePill eye={eye} onChange={test.selectEye} />
            <Pill
              icon="swap-horizontal"
              label={FIGURE_KIND_LABELS[test.figureKind]}
              onPress={test.toggleFigureKind}
            />
            {response && (
              <Pill
                kind={response.isCorrect ? 'success' : 'error'}
                label={response.isCorrect ? 'Read' : 'Missed'}
              />
            )}
          </>
        }
        controls={
          <EyeGate eye={eye} onChange={test.selectEye}>
            <Button
              label="Missed"
              icon="close"
              variant="secondary"
              onPress={() => markPlate(false)}
              style={styles.markButton}
            />
            <Button
              label="Read"
              icon="checkmark"
              onPress={() => markPlate(true)}
              style={styles.markButton}
            />
          </EyeGate>
        }
        actions={[
          {
            icon: 'arrow-back',
            label: 'Previous',
            isDisabled: plateIndex === 0,
            onPress: () => test.selectPlate(plateIndex - 1),
          },
          {
            icon: 'arrow-forward',
            label: 'Next',
            isDisabled: isLastPlate,
            onPress: () => test.selectPlate(plateIndex + 1),
          },
          { icon: 'refresh', label: 'Restart', onPress: requestRestart },
          {
            icon: 'checkmark-done',
            label: 'Result',
            isDisabled: responses.every(
              ({ plateKind }) => plateKind === 'demonstration',
            ),
            onPress: () => setIsResultShown(true),
          },
        ]}
        settings={<Banner kind="info" message={SCREEN_COLOR_NOTE} />}
        renderStimulus={fieldSize => (
          <PlateField
            plate={test.plate}
            fieldSize={fieldSize}
            isAnswerShown={test.isAnswerShown}
            onToggleAnswer={test.toggleAnswer}
          />
        )}
      />
    );
  }

  return (
    <ColorTestSteps
      tool={tool}
      result={isResultShown ? createPlateResult(responses) : null}
      hasUnsavedWork={responses.length > 0 && responses !== savedResponses}
      nextAction={fellowEyeAction}
      onCloseResult={() => setIsResultShown(false)}
      onSaved={() => setSavedResponses(responses)}
      onRestart={test.restartTest}
      renderTest={renderTest}
    />
  );
}

const styles = StyleSheet.create({ markButton: { flex: 1 } });
