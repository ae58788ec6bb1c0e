import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StimulusFrame } from '../../../components/stimulus/StimulusFrame';
import { useInstructionSheet } from '../../../components/stimulus/useInstructionSheet';
import type { Instruction } from '../../../components/tool/TestIntroScreen';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pill';
import { formatCount } from '../../../core/formatNumber';
import { shuffleItems } from '../../../core/random';
import type { TestedEye } from '../../../types/records';
import type { ToolScreenProps } from '../../../types/tool';
import { createArrangementResult } from '../core/arrangementResult';
import { CAP_BOARD_COLORS, MOVABLE_CAP_NUMBERS, moveCap } from '../core/caps';
import { COLOR_ARRANGEMENT_METHOD, SCREEN_COLOR_NOTE } from '../core/methods';
import { CapBoard } from './CapBoard';
import { ColorTestSteps } from './ColorTestSteps';
import { EyeGate, EyePill } from './EyeGate';

const INSTRUCTIONS: readonly Instruction[] = [
  {
    icon: 'sunny-outline',
    title: 'Check the screen',
    subtitle: SCREEN_COLOR_NOTE,
  },
  {
    icon: 'color-palette-outline',
    title: 'Start from the fixed blue cap',
    subtitle:
      'The patient taps the loose cap that looks most like the last cap in the tray.',
  },
  {
    icon: 'move-outline',
    title: 'Review the order',
    subtitle: 'Drag a cap to move it along the tray, or tap it to take it out.',
  },
];

const EMPTY_ORDER: readonly number[] = [];

function shuffleCaps(): number[] {
  return shuffleItems(MOVABLE_CAP_NUMBERS, Math.random);
}

export default function ColorArrangementScreen({
  tool,
}: ToolScreenProps): ReactElement {
  const [shuffledCapNumbers, setShuffledCapNumbers] = useState(shuffleCaps);
  const [orderHistory, setOrderHistory] = useState<(readonly number[])[]>([]);
  const [eye, setEye] = useState<TestedEye | null>(null);
  const [isResultShown, setIsResultShown] = useState(false);
  const [savedOrder, setSavedOrder] = useState(EMPTY_ORDER);
  const [guideAction, guideSheet] = useInstructionSheet(INSTRUCTIONS);
  const order = orderHistory[orderHistory.length - 1] ?? EMPTY_ORDER;
  const looseCount = MOVABLE_CAP_NUMBERS.length - order.length;

  function handleMoveCap(capNumber: number, orderIndex: number | null): void {
    setOrderHistory(history => {
      const lastOrder = history[history.length - 1] ?? EMPTY_ORDER;
      const newOrder = moveCap(lastOrder, capNumber, orderIndex);
      return newOrder.join() === lastOrder.join()
        ? history
        : [...history, newOrder];
    });
  }

  function restartTest(): void {
    setShuffledCapNumbers(shuffleCaps());
    setOrderHistory([]);
    setEye(null);
  }

  function renderTest(requestRestart: () => void): ReactElement {
    return (
      <StimulusFrame
        tool={tool}
        method={COLOR_ARRANGEMENT_METHOD}
        backgroundColor={CAP_BOARD_COLORS.background}
        forcesMaxBrightness
        readings={[
          {
            label: 'Caps placed',
            value: `${order.length} of ${MOVABLE_CAP_NUMBERS.length}`,
          },
        ]}
        pills={
          <>
            {(eye || looseCount === 0) && (
              <EyePill eye={eye} onChange={setEye} />
            )}
            <Pill
              label={
                looseCount > 0 ? 'Tap the closest colour' : 'Drag to adjust'
              }
            />
          </>
        }
        controls={
          <EyeGate eye={eye} onChange={setEye}>
            <Button
              label={
                looseCount > 0
                  ? `${formatCount(looseCount, 'cap')} to go`
                  : 'Score'
              }
              isDisabled={looseCount > 0}
              onPress={() => setIsResultShown(true)}
              style={styles.scoreButton}
            />
          </EyeGate>
        }
        actions={[
          guideAction,
          {
            icon: 'arrow-undo-outline',
            label: 'Undo',
            isDisabled: orderHistory.length === 0,
            onPress: () => setOrderHistory(orderHistory.slice(0, -1)),
          },
          { icon: 'refresh', label: 'Restart', onPress: requestRestart },
        ]}
        renderStimulus={fieldSize => (
          <CapBoard
            fieldSize={fieldSize}
            shuffledCapNumbers={shuffledCapNumbers}
            order={order}
            onMoveCap={handleMoveCap}
          />
        )}
      />
    );
  }

  return (
    <>
      <ColorTestSteps
        tool={tool}
        result={
          isResultShown && eye ? createArrangementResult(order, eye) : null
        }
        hasUnsavedWork={order.length > 0 && order !== savedOrder}
        onCloseResult={() => setIsResultShown(false)}
        onSaved={() => setSavedOrder(order)}
        onRestart={restartTest}
        renderTest={renderTest}
      />
      {guideSheet}
    </>
  );
}

const styles = StyleSheet.create({ scoreButton: { flex: 1 } });
