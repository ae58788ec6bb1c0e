import svgpath from 'svgpath';

import type { LineDrawing } from '../../../core/chart/lineLayout';
import { calculateSum, type Point } from '../../../core/math';
import { requireDefined } from '../../../core/requireDefined';
import readingFont from './readingGlyphs.json';

// Sentences are drawn as outlines, not as text: Android rounds a font size up to whole
// pixels, and system text size, bold text and hinting would each change the x-height.

interface Glyph {
  advance: number;
  /** Absolute commands, each with its x and y coordinates alternating. */
  segments: readonly { command: string; coordinates: readonly number[] }[];
}

function parseGlyph({
  advance,
  path,
}: {
  advance: number;
  path: string;
}): Glyph {
  const segments: Glyph['segments'][number][] = [];
  svgpath(path).iterate(([command, ...coordinates]) => {
    segments.push({ command, coordinates });
  });
  return { advance, segments };
}

// Parsed once: a multi-line page draws about 500 glyphs.
const GLYPHS = new Map(
  Object.entries(readingFont.glyphs).map(([character, glyph]) => [
    character,
    parseGlyph(glyph),
  ]),
);
const wordWidthsUnits = new Map<string, number>();

const LINE_HEIGHT_UNITS = 1.2 * readingFont.unitsPerEm;
/** Breaks a sentence into three short lines, as reading charts do. */
const MAX_LINE_WIDTH_UNITS = 9.5 * readingFont.unitsPerEm;

export interface TextBlock {
  lines: readonly string[];
  widthDp: number;
  heightDp: number;
  dpPerUnit: number;
}

function getGlyph(character: string): Glyph {
  return requireDefined(GLYPHS.get(character), `glyph "${character}"`);
}

function measureWordUnits(word: string): number {
  const widthUnits =
    wordWidthsUnits.get(word) ??
    calculateSum([...word].map(character => getGlyph(character).advance));
  wordWidthsUnits.set(word, widthUnits);
  return widthUnits;
}

function formatGlyphPath(
  { segments }: Glyph,
  origin: Point,
  dpPerUnit: number,
): string {
  let path = '';
  for (const { command, coordinates } of segments) {
    const values = coordinates.map((units, index) =>
      ((index % 2 === 0 ? origin.x : origin.y) + units * dpPerUnit).toFixed(3),
    );
    path += command + values.join(' ');
  }
  return path;
}

/** A word wider than `maxWidthDp` stays whole, so the block can be wider than that. */
export function wrapSentence(
  sentence: string,
  xHeightDp: number,
  maxWidthDp: number,
): TextBlock {
  const dpPerUnit = xHeightDp / readingFont.xHeight;
  const maxWidthUnits = Math.min(MAX_LINE_WIDTH_UNITS, maxWidthDp / dpPerUnit);
  const lines: { text: string; widthUnits: number }[] = [];
  for (const word of sentence.split(' ')) {
    const line = lines.at(-1);
    const wordUnits = measureWordUnits(word);
    const addedUnits = measureWordUnits(' ') + wordUnits;
    if (line && line.widthUnits + addedUnits <= maxWidthUnits) {
      line.text += ` ${word}`;
      line.widthUnits += addedUnits;
    } else {
      lines.push({ text: word, widthUnits: wordUnits });
    }
  }
  return {
    lines: lines.map(line => line.text),
    widthDp: Math.max(...lines.map(line => line.widthUnits)) * dpPerUnit,
    heightDp: lines.length * LINE_HEIGHT_UNITS * dpPerUnit,
    dpPerUnit,
  };
}

/** Left-aligned lines in a block about `center`. */
export function drawTextBlock(
  { lines, widthDp, heightDp, dpPerUnit }: TextBlock,
  center: Point,
): LineDrawing {
  const glyphPaths = lines.flatMap((line, lineIndex) => {
    const baselineUnits =
      (lineIndex + 0.5) * LINE_HEIGHT_UNITS + readingFont.xHeight / 2;
    const y = center.y - heightDp / 2 + baselineUnits * dpPerUnit;
    let x = center.x - widthDp / 2;
    return [...line].map(getGlyph).map(glyph => {
      const path = formatGlyphPath(glyph, { x, y }, dpPerUnit);
      x += glyph.advance * dpPerUnit;
      return path;
    });
  });
  return {
    pathKind: 'fontOutline',
    strokeDp: 0,
    optotypePath: glyphPaths.join(''),
    crowdingPath: '',
    center,
    size: { width: widthDp, height: heightDp },
  };
}
