import type { LineDrawing } from '../../../core/chart/lineLayout';
import { calculateSum, type Point } from '../../../core/math';
import { transformOptotypePath } from '../../../core/optotypes/optotype';
import { requireDefined } from '../../../core/requireDefined';
import readingFont from './readingGlyphs.json';

// Sentences are drawn as outlines, not as text: Android rounds a font size up to whole
// pixels, and system text size, bold text and hinting would each change the x-height.

interface Glyph {
  advance: number;
  path: string;
}

const GLYPHS: Readonly<Record<string, Glyph>> = readingFont.glyphs;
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
  return requireDefined(GLYPHS[character], `glyph "${character}"`);
}

function measureTextUnits(text: string): number {
  return calculateSum([...text].map(character => getGlyph(character).advance));
}

/** A word wider than `maxWidthDp` stays whole, so the block can be wider than that. */
export function wrapSentence(
  sentence: string,
  xHeightDp: number,
  maxWidthDp: number,
): TextBlock {
  const dpPerUnit = xHeightDp / readingFont.xHeight;
  const maxWidthUnits = Math.min(MAX_LINE_WIDTH_UNITS, maxWidthDp / dpPerUnit);
  const lines: string[] = [];
  for (const word of sentence.split(' ')) {
    const extendedLine = `${lines.at(-1) ?? ''} ${word}`;
    if (lines.length > 0 && measureTextUnits(extendedLine) <= maxWidthUnits) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return {
    lines,
    widthDp: Math.max(...lines.map(measureTextUnits)) * dpPerUnit,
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
    return [...line].map((character, index) => {
      const offsetDp = measureTextUnits(line.slice(0, index)) * dpPerUnit;
      const origin = { x: center.x - widthDp / 2 + offsetDp, y };
      return transformOptotypePath(
        getGlyph(character).path,
        origin,
        dpPerUnit,
        false,
      );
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
