import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionCards } from '../../../components/ui/OptionCards';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { radii, spacing } from '../../../theme';
import { listShapes } from '../core/characters/character';
import { CHARACTERS } from '../core/characters/characters';
import { PALETTE } from '../core/characters/palette';
import { ShapeLayer } from './CharacterView';

interface CharacterPickerProps {
  characterId: string;
  onChange: (characterId: string) => void;
}

export function CharacterPicker({
  characterId,
  onChange,
}: CharacterPickerProps): ReactElement {
  const { width } = useWindowLayout();
  const sizeDp = width < 380 ? 56 : 76;
  const options = CHARACTERS.map(({ id, name, root }) => ({
    value: id,
    label: name,
    picture: (
      <View style={styles.backdrop}>
        <View style={{ width: sizeDp, height: sizeDp }}>
          <ShapeLayer shapes={listShapes(root)} sizeDp={sizeDp} />
        </View>
      </View>
    ),
  }));
  return (
    <OptionCards
      label="Character"
      options={options}
      value={characterId}
      onChange={onChange}
      columnCount={3}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: PALETTE.ink,
  },
});
