// Writes the outlines that the near chart draws its sentences with, from the bundled font.
// Usage: node scripts/extract-reading-glyphs.mjs
/* eslint-disable no-bitwise -- TrueType packs its flags into bit fields. */
import { readFileSync, writeFileSync } from 'node:fs';

const FONT_PATH = 'src/assets/fonts/DMSans-Regular.ttf';
const OUTPUT_PATH = 'src/features/acuity/core/readingGlyphs.json';
const CHARACTERS = ' abcdefghijklmnopqrstuvwxyzAHMOSTW';

const font = readFileSync(FONT_PATH);

function getTableOffset(tag) {
  for (let index = 0; index < font.readUInt16BE(4); index++) {
    const offset = 12 + 16 * index;
    if (font.toString('ascii', offset, offset + 4) === tag) {
      return font.readUInt32BE(offset + 8);
    }
  }
  throw new Error(`${FONT_PATH} must have a ${tag} table`);
}

/** Looks `character` up in the first cmap subtable, which must have format 4. */
function getGlyphId(character) {
  const cmap = getTableOffset('cmap');
  const subtable = cmap + font.readUInt32BE(cmap + 8);
  const arrayByteCount = font.readUInt16BE(subtable + 6);
  const code = character.charCodeAt(0);
  let endOffset = subtable + 14;
  while (font.readUInt16BE(endOffset) < code) {
    endOffset += 2;
  }
  const [startOffset, deltaOffset, rangeOffset] = [1, 2, 3].map(
    arrayIndex => endOffset + 2 + arrayIndex * arrayByteCount,
  );
  const range = font.readUInt16BE(rangeOffset);
  const indexInSegment = code - font.readUInt16BE(startOffset);
  const value = range
    ? font.readUInt16BE(rangeOffset + range + 2 * indexInSegment)
    : code;
  return (value + font.readInt16BE(deltaOffset)) & 0xffff;
}

function getGlyphOffset(glyphId) {
  const loca = getTableOffset('loca');
  const hasLongOffsets = font.readInt16BE(getTableOffset('head') + 50) === 1;
  const offset = hasLongOffsets
    ? font.readUInt32BE(loca + 4 * glyphId)
    : 2 * font.readUInt16BE(loca + 2 * glyphId);
  return getTableOffset('glyf') + offset;
}

function createReader(startOffset) {
  let offset = startOffset;
  return (method, byteCount) => font[method]((offset += byteCount) - byteCount);
}

function readCompositeContours(read) {
  const flags = read('readUInt16BE', 2);
  const glyphId = read('readUInt16BE', 2);
  if (flags & 0xc8) {
    throw new Error(`component flags must have no scale, received ${flags}`);
  }
  const [dx, dy] = [0, 1].map(() =>
    flags & 1 ? read('readInt16BE', 2) : read('readInt8', 1),
  );
  const contours = readContours(glyphId).map(points =>
    points.map(point => ({ ...point, x: point.x + dx, y: point.y + dy })),
  );
  return flags & 0x20
    ? [...contours, ...readCompositeContours(read)]
    : contours;
}

function readContours(glyphId) {
  const offset = getGlyphOffset(glyphId);
  if (offset === getGlyphOffset(glyphId + 1)) {
    return [];
  }
  const contourCount = font.readInt16BE(offset);
  const read = createReader(offset + 10);
  if (contourCount < 0) {
    return readCompositeContours(read);
  }
  const endIndexes = Array.from({ length: contourCount }, () =>
    read('readUInt16BE', 2),
  );
  // The hinting instructions are skipped.
  read('readUInt8', read('readUInt16BE', 2));
  const flags = [];
  while (flags.length <= endIndexes.at(-1)) {
    const flag = read('readUInt8', 1);
    flags.push(...Array(flag & 8 ? read('readUInt8', 1) + 1 : 1).fill(flag));
  }
  const [xs, ys] = [2, 4].map(shortBit => {
    let coordinate = 0;
    return flags.map(flag => {
      const isSameOrPositive = flag & (shortBit << 3);
      if (flag & shortBit) {
        coordinate += (isSameOrPositive ? 1 : -1) * read('readUInt8', 1);
      } else if (!isSameOrPositive) {
        coordinate += read('readInt16BE', 2);
      }
      return coordinate;
    });
  });
  const points = flags.map((flag, index) => ({
    x: xs[index],
    y: ys[index],
    isOnCurve: Boolean(flag & 1),
  }));
  return endIndexes.map((endIndex, index) =>
    points.slice((endIndexes[index - 1] ?? -1) + 1, endIndex + 1),
  );
}

/** SVG path data with y downwards. Two control points in a row imply a point between them. */
function formatContour(points) {
  const formatPoint = ({ x, y }) => `${x} ${-y}`;
  const getEndPoint = index => {
    const point = points[index];
    const next = points[(index + 1) % points.length];
    if (point.isOnCurve) {
      return point;
    }
    return next.isOnCurve
      ? next
      : { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
  };
  const segments = points.map((point, index) => {
    if (!point.isOnCurve) {
      return `Q${formatPoint(point)} ${formatPoint(getEndPoint(index))}`;
    }
    return points.at(index - 1).isOnCurve ? `L${formatPoint(point)}` : '';
  });
  return `M${formatPoint(getEndPoint(points.length - 1))}${segments.join('')}Z`;
}

const glyphs = Object.fromEntries(
  [...CHARACTERS].map(character => {
    const glyphId = getGlyphId(character);
    const advance = font.readUInt16BE(getTableOffset('hmtx') + 4 * glyphId);
    const path = readContours(glyphId).map(formatContour).join('');
    return [character, { advance, path }];
  }),
);
const readingFont = {
  source: `${FONT_PATH} (SIL OFL 1.1), by scripts/extract-reading-glyphs.mjs`,
  unitsPerEm: font.readUInt16BE(getTableOffset('head') + 18),
  // The top of the "x" outline, because the OS/2 table's value can differ from the ink.
  xHeight: font.readInt16BE(getGlyphOffset(getGlyphId('x')) + 8),
  glyphs,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(readingFont, null, 2)}\n`);
