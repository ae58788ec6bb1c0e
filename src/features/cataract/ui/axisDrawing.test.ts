import { createAxisDrawing } from './axisDrawing';

const LINES = [{ label: 'Best axis', axisDeg: 45, kind: 'result' }];

function findLabel(drawing, text: string) {
  return drawing.labels.find(label => label.text === text);
}

describe('createAxisDrawing', () => {
  it.each([
    ['right', 1],
    ['left', -1],
  ])(
    'puts the nose of the %s eye on the examiner’s side with sign %p',
    (eye, expectedSign) => {
      const drawing = createAxisDrawing({ eye, lines: LINES });
      expect(Math.sign(findLabel(drawing, 'Nasal').x - drawing.width / 2)).toBe(
        expectedSign,
      );
    },
  );

  it.each(['right', 'left'])(
    'draws 45° up and to the right for the %s eye',
    eye => {
      const { d } = createAxisDrawing({ eye, lines: LINES }).paths.find(
        path => path.strokeWidth === 4,
      );
      const [startX, startY, endX, endY] = d.match(/[\d.]+/g).map(Number);
      expect((startY - endY) / (endX - startX)).toBeCloseTo(1, 3);
    },
  );

  it.each([
    [20, '0'],
    [-20, '1'],
  ])(
    'draws a rotation of %p° with sweep flag %s',
    (anticlockwiseDeg, expectedFlag) => {
      const { paths } = createAxisDrawing({
        lines: LINES,
        rotation: { fromAxisDeg: 90, anticlockwiseDeg },
      });
      expect(
        paths.flatMap(path => path.d.match(/A\d+ \d+ 0 0 (\d)/)?.[1] ?? []),
      ).toEqual([expectedFlag, expectedFlag]);
    },
  );
});
