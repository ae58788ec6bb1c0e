import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { FormField } from '../../../components/ui/FormField';
import { Illustration } from '../../../components/ui/Illustration';
import { OptionCards } from '../../../components/ui/OptionCards';
import { WHOLE_GRID } from '../core/gridLayout';
import { GRID_VARIANTS, VARIANT_IDS, type VariantId } from '../core/variants';
import { GridLines } from './GridLines';

const THUMBNAIL_REGION = { ...WHOLE_GRID, cellSize: 12 };
/** The thumbnail shows the central cells only, because twenty would blur at this size. */
const THUMBNAIL_SIZE = { width: 108, height: 60 };
const THUMBNAIL_ORIGIN = {
  x:
    THUMBNAIL_SIZE.width / 2 + WHOLE_GRID.minCell.x * THUMBNAIL_REGION.cellSize,
  y:
    THUMBNAIL_SIZE.height / 2 +
    WHOLE_GRID.minCell.y * THUMBNAIL_REGION.cellSize,
};

const VARIANT_OPTIONS = VARIANT_IDS.map(value => {
  const variant = GRID_VARIANTS[value];
  return {
    value,
    label: variant.label,
    description: variant.description,
    picture: (
      <Illustration
        label={variant.description}
        {...THUMBNAIL_SIZE}
        maxWidth={THUMBNAIL_SIZE.width}
      >
        <Rect {...THUMBNAIL_SIZE} fill={variant.backgroundColor} />
        <GridLines
          region={THUMBNAIL_REGION}
          origin={THUMBNAIL_ORIGIN}
          variant={variant}
        />
      </Illustration>
    ),
  };
});

interface VariantPickerProps {
  value: VariantId;
  onChange: (variantId: VariantId) => void;
}

export function VariantPicker(props: VariantPickerProps): ReactElement {
  return (
    <FormField label="Grid">
      <OptionCards
        label="Grid"
        options={VARIANT_OPTIONS}
        columnCount={2}
        {...props}
      />
    </FormField>
  );
}
