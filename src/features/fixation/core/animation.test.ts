import { createIndexes } from '../../../core/math';
import {
  CHARACTERS,
  getCharacter,
  getNextCharacter,
} from './characters/characters';
import { BLINK_TRACK } from './characters/face';
import { createLoop, sampleTrack } from './keyframes';
import {
  calculateTargetSizeDp,
  PLAYBACK_RATES,
  TARGET_PATHS,
} from './targetPath';

function listMotions({ motion, parts = [] }) {
  return [...(motion ? [motion] : []), ...parts.flatMap(listMotions)];
}

describe('sampleTrack', () => {
  it.each([
    [0, 10],
    [0.5, 12.929],
    [1, 20],
    [2, 30],
    [3, 20],
    [4, 10],
    [4002, 30],
  ])('gives at %d s the value %d', (timeS, expectedValue) => {
    expect(sampleTrack(createLoop(4, [10, 30]), timeS)).toBeCloseTo(
      expectedValue,
    );
  });
});

describe('characters', () => {
  it('cycles through at least eight distinct characters', () => {
    const ids = CHARACTERS.map(character => getNextCharacter(character).id);
    expect(new Set(ids).size).toBe(CHARACTERS.length);
    expect(ids.length).toBeGreaterThanOrEqual(8);
  });

  it('falls back to the first character for an unknown id', () => {
    expect(getCharacter('unknown')).toBe(CHARACTERS[0]);
  });

  describe.each(CHARACTERS)('$name', ({ root }) => {
    const motions = listMotions(root);
    const tracks = motions.flatMap(Object.values).filter(Boolean);

    it('blinks and has at least five moving parts', () => {
      expect(tracks).toContain(BLINK_TRACK);
      expect(motions.length).toBeGreaterThanOrEqual(5);
    });

    it('loops every track without a jump', () => {
      for (const track of tracks) {
        expect(sampleTrack(track, track.periodS - 1e-6)).toBeCloseTo(
          sampleTrack(track, 0),
        );
      }
    });

    it('has no track that repeats at over 3 Hz at the fast speed', () => {
      expect(Math.min(...tracks.map(({ periodS }) => periodS))).toBeGreaterThan(
        PLAYBACK_RATES.fast / 3,
      );
    });
  });
});

describe('target path', () => {
  function listPositions({ x, y }) {
    const sampleCount = 240;
    return createIndexes(sampleCount).map(index => {
      const timeS = (x.periodS * index) / sampleCount;
      return [sampleTrack(x, timeS), sampleTrack(y, timeS)];
    });
  }

  const countGridPositions = path =>
    new Set(
      listPositions(path)
        .map(position => position.map(value => Math.round(value * 1e4) / 1e4))
        .filter(position => position.every(Number.isInteger))
        .map(String),
    ).size;

  it.each([
    ['still', 1],
    ['horizontal', 3],
    ['gaze', 9],
  ])('%s visits %d gaze positions', (pathId, expectedCount) => {
    expect(countGridPositions(TARGET_PATHS[pathId])).toBe(expectedCount);
  });

  it('leaves a moving target at least half of the field to travel', () => {
    expect(
      calculateTargetSizeDp({ width: 391, height: 600 }, 'large', 'gaze'),
    ).toBe(195);
  });
});
