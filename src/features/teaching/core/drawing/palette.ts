/** Every colour in the illustrations. Each material is a ramp from lightest to darkest. */
export interface ColorRamp {
  light: string;
  base: string;
  shade: string;
  deep: string;
}

function createRamp(
  light: string,
  base: string,
  shade: string,
  deep: string,
): ColorRamp {
  return { light, base, shade, deep };
}

export const WHITE = '#FFFFFF';
export const INK = '#17100C';
export const MARKER_COLOR = '#0B63E5';

export const PAPER = createRamp('#FBF6F0', '#F1E7DD', '#E6D8CA', '#B9A696');

export const SKIN = createRamp('#FBDDC5', '#EDBE9C', '#CF9270', '#8F553B');
export const CHILD_SKIN = createRamp(
  '#EDC096',
  '#D9A273',
  '#B67A4F',
  '#74432A',
);
export const HAIR = createRamp('#7D5538', '#55361F', '#382215', '#21130C');
export const MUCOSA = createRamp('#F9CDC2', '#EC9E94', '#D56A66', '#A63C40');
export const SCLERA = createRamp('#FFFFFF', '#F5F1EC', '#D9CFC9', '#9C8C86');
export const CORNEA = createRamp('#F2FBFE', '#C9E8F5', '#92C7E0', '#5694B5');
export const AQUEOUS = createRamp('#EAF6FB', '#D3EBF5', '#6DB9E6', '#1573BD');
export const BLUE_IRIS = createRamp('#B5D6DC', '#5E96AB', '#356479', '#1B3543');
export const BROWN_IRIS = createRamp(
  '#CE9A55',
  '#8F5A2B',
  '#5C3519',
  '#2C180D',
);
export const LENS = createRamp('#FFFFFF', '#E4F2F6', '#B4D5E2', '#759FB3');
export const CATARACT = createRamp('#F6EED6', '#E3CB8E', '#BE9749', '#87642B');
export const CHOROID = createRamp('#C75B55', '#A03A3C', '#77262E', '#4E1820');
export const RETINA = createRamp('#FDE0B4', '#F8BE7F', '#E8964F', '#B4622C');
export const FUNDUS = createRamp('#F4A05E', '#E4753F', '#BE4A2B', '#7E2A1C');
export const NERVE = createRamp('#FFF6D9', '#F8DF9C', '#E5B963', '#B18436');
export const BLOOD = createRamp('#F0705A', '#CE2F27', '#931B22', '#611018');
export const VEIN = createRamp('#A9BFE8', '#5F7FC4', '#43599A', '#2D3C6B');
export const MUSCLE = createRamp('#EE9A8B', '#D5665C', '#AC423F', '#7C2A2D');
export const FAT = createRamp('#FDF0C8', '#F6DC9B', '#E6BF6E', '#BF9548');
export const BONE = createRamp('#FBF5E8', '#EDE0C6', '#D2BE9A', '#A08B66');
export const EPITHELIUM = createRamp(
  '#FDE8E2',
  '#F6C6BE',
  '#DD9A96',
  '#A8657A',
);

export const LIGHT = createRamp('#FFF8CF', '#FFDC4A', '#F2A900', '#A86A00');
export const LASER = createRamp('#EADFFF', '#B493F5', '#8557DE', '#5A33A8');
export const STEEL = createRamp('#F7F9FA', '#C5CDD3', '#8B97A1', '#4F5A64');
export const TEAL = createRamp('#A8E3DC', '#3FAFA6', '#21827F', '#14585A');

export const SKY = createRamp('#EAF5FA', '#BFE1F5', '#7DBCE8', '#3F7FB5');
export const FOLIAGE = createRamp('#A9CF6E', '#74AC52', '#4A8645', '#2F6239');
export const BRICK = createRamp('#F7E6C8', '#D9825B', '#B15B40', '#6F4A44');
export const ROAD = createRamp('#DDD6CB', '#A3A3A6', '#7F8188', '#3B3E47');
