import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '../../../core/math';
import { convertPositionToCell, type GridRegion } from '../core/gridLayout';
import { createPolylinesPath, MARK_WIDTH_CELLS } from '../core/gridPaths';
import {
  extendPolyline,
  listPolylines,
  MARK_COLORS,
  MARK_KINDS,
  type Mark,
  type MarkKind,
} from '../core/marks';

const LAYER_ORIGIN: Point = { x: 0, y: 0 };

interface MarkLayerProps {
  region: GridRegion;
  /** The position of the region's top left corner in the field. */
  origin: Point;
  marks: readonly Mark[];
  activeKind: MarkKind;
  onDraw: (cells: readonly Point[]) => void;
}

/** Covers the visible region exactly, so it clips other quadrants' marks and touches map straight to cells. */
export function MarkLayer({
  region,
  origin,
  marks,
  activeKind,
  onDraw,
}: MarkLayerProps): ReactElement {
  const [activeCells, setActiveCells] = useState<readonly Point[]>([]);
  // Several touch events can arrive between two renders.
  const activeCellsRef = useRef(activeCells);

  function updateActiveCells(cells: readonly Point[]): void {
    activeCellsRef.current = cells;
    setActiveCells(cells);
  }

  function addTouch(position: Point): void {
    updateActiveCells(
      extendPolyline(
        activeCellsRef.current,
        convertPositionToCell(position, region),
      ),
    );
  }

  // A tap never activates the pan, so a mark starts in onBegin and ends in onFinalize.
  const gesture = Gesture.Pan()
    .withTestId('amsler-draw')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(addTouch)
    .onUpdate(addTouch)
    .onFinalize(() => {
      if (activeCellsRef.current.length > 0) {
        onDraw(activeCellsRef.current);
        updateActiveCells([]);
      }
    });

  const finishedPaths = useMemo(
    () =>
      MARK_KINDS.map(kind => ({
        kind,
        d: createPolylinesPath(
          listPolylines(marks, kind),
          region,
          LAYER_ORIGIN,
        ),
      })),
    [marks, region],
  );
  const activePath = {
    kind: activeKind,
    d:
      activeCells.length > 0
        ? createPolylinesPath([activeCells], region, LAYER_ORIGIN)
        : '',
  };
  const sideDp = Math.ceil(region.cellCount * region.cellSize);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.layer, { left: origin.x, top: origin.y }]}
      >
        <Svg width={sideDp} height={sideDp}>
          {[...finishedPaths, activePath].map(
            ({ kind, d }, index) =>
              d !== '' && (
                <Path
                  key={index}
                  d={d}
                  fill="none"
                  stroke={MARK_COLORS[kind]}
                  strokeWidth={MARK_WIDTH_CELLS * region.cellSize}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ),
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', overflow: 'hidden' },
});
