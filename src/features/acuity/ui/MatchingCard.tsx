import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { OptotypeLine } from '../../../components/chart/OptotypeLine';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { FooterColumn } from '../../../components/ui/Column';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { splitIntoChunks, type Size } from '../../../core/math';
import {
  transformOptotypePath,
  type OptotypeSet,
} from '../../../core/optotypes/optotype';
import { useKeepAwake } from '../../../hooks/useDisplayHolds';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { colors, radii, spacing } from '../../../theme';

const TILE_GAP_DP = 10;
const OPTOTYPE_TO_TILE_RATIO = 0.62;

interface MatchingCardProps {
  optotypeSet: OptotypeSet;
  onClose: () => void;
}

/** Two columns in portrait, two rows in landscape, or one row of four if that is larger. */
function chooseGrid(
  count: number,
  { width, height }: Size,
): { columnCount: number; tileSize: Size; sideDp: number } {
  return [2, 4]
    .map(columnCount => {
      const tileSize = {
        width: width / columnCount - TILE_GAP_DP,
        height: height / Math.ceil(count / columnCount) - TILE_GAP_DP,
      };
      const sideDp = Math.min(tileSize.width, tileSize.height);
      return { columnCount, tileSize, sideDp };
    })
    .reduce((best, grid) => (grid.sideDp > best.sideDp ? grid : best));
}

/** Every optotype of the set, as large as fits, for a child to name or point at. */
export function MatchingCard({
  optotypeSet: { optotypes, gridSize, pathKind },
  onClose,
}: MatchingCardProps): ReactElement {
  const [areaSize, handleLayout] = useLayoutSize();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const { isShort } = useWindowLayout();
  useKeepAwake();

  function renderTiles(size: Size): ReactElement[] {
    const { columnCount, tileSize, sideDp } = chooseGrid(
      optotypes.length,
      size,
    );
    const canvasDp = Math.floor(OPTOTYPE_TO_TILE_RATIO * sideDp) + 2;
    const strokeDp = (canvasDp - 2) / gridSize;
    const tileStyle = {
      width: Math.min(tileSize.width, 1.6 * sideDp),
      height: sideDp,
    };
    return splitIntoChunks(optotypes, columnCount).map((row, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {row.map(({ name, path }) => (
          <Touchable
            key={name}
            aria-label={name}
            aria-selected={name === selectedName}
            onPress={() => setSelectedName(name === selectedName ? null : name)}
            style={[
              styles.tile,
              tileStyle,
              name === selectedName && styles.selectedTile,
            ]}
          >
            <Svg width={canvasDp} height={canvasDp}>
              <OptotypeLine
                drawing={{
                  pathKind,
                  strokeDp,
                  optotypePath: transformOptotypePath(
                    path,
                    { x: 1, y: 1 },
                    strokeDp,
                    false,
                  ),
                  crowdingPath: '',
                }}
              />
            </Svg>
          </Touchable>
        ))}
      </View>
    ));
  }

  return (
    <Screen>
      <ScreenHeader title="Matching card" onBack={onClose} />
      <View testID="matching-card" onLayout={handleLayout} style={styles.area}>
        <View style={styles.tiles}>{areaSize && renderTiles(areaSize)}</View>
      </View>
      <FooterColumn>
        {!isShort && (
          <Typography variant="caption" color="secondary" align="center">
            Ask the child to name or point to each one.
          </Typography>
        )}
        <ButtonRow primary={{ label: 'Show the chart', onPress: onClose }} />
      </FooterColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: 11, marginTop: spacing.sm },
  tiles: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: TILE_GAP_DP,
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: TILE_GAP_DP },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.goldDeep, backgroundColor: colors.well },
});
