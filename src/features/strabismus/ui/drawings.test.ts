import { calculateKestenbaumDoses } from '../core/kestenbaum';
import { calculateVerticalOptions } from '../core/surgicalDose';
import { createCandidateDrawing } from './candidateDrawing';
import { createMuscleDrawing } from './muscleDrawing';

function listLabelsLeftToRight({ labels }, pattern) {
  return labels
    .filter(({ text }) => pattern.test(text))
    .sort((first, second) => first.x - second.x)
    .map(({ text }) => text.replace(/\s/g, ' '));
}

describe('createMuscleDrawing', () => {
  it('draws the right eye on the left and the medial recti in the middle', () => {
    expect(listLabelsLeftToRight(createMuscleDrawing([]), /eye|[ML]R/)).toEqual(
      ['LR', 'Right eye', 'MR', 'MR', 'Left eye', 'LR'],
    );
  });

  it.each([
    [
      'right',
      [
        'Resect',
        '8.0 mm',
        'Recess',
        '5.0 mm',
        'Resect',
        '6.0 mm',
        'Recess',
        '7.0 mm',
      ],
    ],
    [
      'left',
      [
        'Recess',
        '7.0 mm',
        'Resect',
        '6.0 mm',
        'Recess',
        '5.0 mm',
        'Resect',
        '8.0 mm',
      ],
    ],
  ])('labels each muscle for a %s face turn', (side, expectedLabels) => {
    expect(
      listLabelsLeftToRight(
        createMuscleDrawing(calculateKestenbaumDoses(side, 0)),
        /^Re|mm/,
      ),
    ).toEqual(expectedLabels);
  });

  it.each([
    ['right', true],
    ['left', false],
  ])('puts the upper dose over the higher %s eye', (eye, isOnPictureLeft) => {
    const { labels, width } = createMuscleDrawing(
      calculateVerticalOptions(eye, 12),
      'or',
    );
    const [upperLabel] = labels
      .filter(({ text }) => text === 'Recess')
      .sort((first, second) => first.y - second.y);
    expect(upperLabel.x < width / 2).toBe(isOnPictureLeft);
  });
});

describe('createCandidateDrawing', () => {
  it('draws the obliques nasally and the recti temporally', () => {
    expect(
      listLabelsLeftToRight(createCandidateDrawing([]), /^S[RO]|eye/),
    ).toEqual(['SR', 'Right eye', 'SO', 'SO', 'Left eye', 'SR']);
  });

  it.each([
    ['right', 0],
    ['left', 1],
  ])('marks the superior oblique of the %s eye only', (eye, markedIndex) => {
    const { labels } = createCandidateDrawing([{ eye, code: 'SO' }]);
    const excludedColor = labels.find(({ text }) => text === 'SR').color;
    const obliques = labels
      .filter(({ text }) => text === 'SO')
      .sort((first, second) => first.x - second.x);
    expect(obliques.map(({ color }) => color !== excludedColor)).toEqual([
      markedIndex === 0,
      markedIndex === 1,
    ]);
  });
});
