import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Size } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import { findDropIndex, layOutCaps, type CapLayout } from '../core/capLayout';
import { CAP_BOARD_COLORS, getCap, PILOT_CAP_NUMBER } from '../core/caps';
import { CAP_DIAMETER_FRACTION, MovableCap } from './MovableCap';

interface CapBoardProps {
  fieldSize: Size;
  /** Every movable cap, in the order of the loose slots. */
  shuffledCapNumbers: readonly number[];
  order: readonly number[];
  onMoveCap: (capNumber: number, orderIndex: number | null) => void;
}

interface CapTrayProps {
  fieldSize: Size;
  layout: CapLayout;
  placedCount: number;
}

/** The winding tray, with the fixed pilot cap and a ring on the slot that fills next. */
function CapTray({
  fieldSize,
  layout: { traySlots, cellSize },
  placedCount,
}: CapTrayProps): ReactElement {
  const pilotSlot = requireDefined(traySlots[0], 'pilot slot');
  const capRadius = (CAP_DIAMETER_FRACTION * cellSize) / 2;
  return (
    <Svg {...fieldSize} aria-hidden>
      <Path
        d={`M${traySlots.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        fill="none"
        stroke={CAP_BOARD_COLORS.tray}
        strokeWidth={0.56 * cellSize}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {traySlots.slice(1).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={(index === placedCount ? 0.8 : 0.3) * capRadius}
          fill={CAP_BOARD_COLORS.emptySlot}
          stroke={index === placedCount ? CAP_BOARD_COLORS.nextSlot : 'none'}
          strokeWidth={2}
          strokeDasharray="5 5"
        />
      ))}
      <Circle
        cx={pilotSlot.x}
        cy={pilotSlot.y}
        r={0.9 * capRadius}
        fill={getCap(PILOT_CAP_NUMBER).color}
        stroke={CAP_BOARD_COLORS.capRim}
        strokeWidth={0.2 * capRadius}
      />
    </Svg>
  );
}

export function CapBoard({
  fieldSize,
  shuffledCapNumbers,
  order,
  onMoveCap,
}: CapBoardProps): ReactElement {
  const layout = layOutCaps(fieldSize);
  return (
    <>
      <CapTray
        fieldSize={fieldSize}
        layout={layout}
        placedCount={order.length}
      />
      {shuffledCapNumbers.map((capNumber, looseIndex) => {
        const orderIndex = order.indexOf(capNumber);
        const isPlaced = orderIndex >= 0;
        const slot = isPlaced
          ? layout.traySlots[orderIndex + 1]
          : layout.looseSlots[looseIndex];
        return (
          <MovableCap
            key={capNumber}
            capNumber={capNumber}
            label={
              isPlaced
                ? `Cap in position ${orderIndex + 1}`
                : `Loose cap ${looseIndex + 1}`
            }
            center={requireDefined(slot, `slot of cap ${capNumber}`)}
            cellSize={layout.cellSize}
            onPress={() => onMoveCap(capNumber, isPlaced ? null : order.length)}
            onDrop={point => onMoveCap(capNumber, findDropIndex(layout, point))}
          />
        );
      })}
    </>
  );
}
