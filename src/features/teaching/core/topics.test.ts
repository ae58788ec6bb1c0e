import { flattenShapes } from './drawing/shapes';
import { layOutLabels } from './labelLayout';
import { TOPICS } from './topicCatalog';
import { TOPIC_CONTENTS } from './topicContents';
import { groupTopics } from './topicOrder';

const MAX_PATH_COUNT = 240;

const PICTURES = TOPICS.flatMap(({ id }) =>
  TOPIC_CONTENTS[id].views.flatMap(view =>
    (view.hasSeverity ? [0, 0.5, 1] : [0]).map(severity => ({
      name: `${id}, ${view.name}, severity ${severity}`,
      picture: view.draw(severity),
    })),
  ),
);

function listShapes(shapes) {
  return flattenShapes(shapes).flatMap(shape =>
    shape.kind === 'path' ? [shape] : [shape, ...listShapes(shape.children)],
  );
}

function listPairs(items) {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map(second => [first, second]),
  );
}

function hasOverlap([first, second]) {
  const minGap = 8;
  return (
    first.x < second.x + second.width + minGap &&
    second.x < first.x + first.width + minGap &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function hasLeaderCrossing([first, second]) {
  const getSide = (
    {
      leaderStart: [x0, y0],
      label: {
        anchor: [x1, y1],
      },
    },
    [x, y],
  ) => Math.sign((x1 - x0) * (y - y0) - (y1 - y0) * (x - x0));
  const isStraddling = (box, other) =>
    getSide(other, box.leaderStart) * getSide(other, box.label.anchor) < 0;
  return isStraddling(first, second) && isStraddling(second, first);
}

describe('catalogue', () => {
  it('has 32 topics in eight groups', () => {
    const topicCounts = groupTopics('general').map(
      ({ subspecialty, topics }) => [subspecialty, topics.length],
    );

    expect(Object.fromEntries(topicCounts)).toEqual({
      general: 5,
      cataract: 4,
      cornea: 4,
      glaucoma: 4,
      retina: 4,
      pediatrics: 4,
      strabismus: 3,
      oculoplastics: 4,
    });
  });

  it("puts the user's subspecialty first", () => {
    const subspecialties = groupTopics('retina').map(
      group => group.subspecialty,
    );

    expect(subspecialties.slice(0, 3)).toEqual([
      'retina',
      'general',
      'cataract',
    ]);
  });

  it('offers severity for cataract, field loss and macular degeneration', () => {
    const topics = TOPICS.filter(({ id }) =>
      TOPIC_CONTENTS[id].views.some(view => view.hasSeverity),
    );

    expect(topics.map(({ id }) => id)).toEqual([
      'cloudy-lens',
      'field-loss',
      'macular-degeneration',
    ]);
  });

  it.each(TOPICS)('captions $id in two or three sentences', ({ id }) => {
    expect([2, 3]).toContain(
      TOPIC_CONTENTS[id].caption.match(/\.( |$)/g).length,
    );
  });
});

describe.each(PICTURES)('$name', ({ picture }) => {
  const boxes = layOutLabels(picture.labels);
  const shapes = listShapes(picture.shapes);

  it('keeps labels apart', () => {
    expect(listPairs(boxes).filter(hasOverlap)).toEqual([]);
  });

  it('keeps labels inside the stage', () => {
    const clippedBoxes = boxes.filter(
      ({ x, y, width, height }) =>
        x < 4 || x + width > 396 || y < -40 || y + height > 360,
    );

    expect(clippedBoxes).toEqual([]);
  });

  it('anchors labels inside the picture', () => {
    expect(
      picture.labels.filter(
        ({ anchor: [x, y] }) => !(x > 3 && x < 397 && y > 3 && y < 317),
      ),
    ).toEqual([]);
  });

  it('has no crossing leader lines', () => {
    expect(listPairs(boxes).filter(hasLeaderCrossing)).toEqual([]);
  });

  it('has well-formed path data', () => {
    expect(
      shapes.filter(
        shape =>
          'path' in shape && !/^M[MLHVCSQAZmlhvq\d .-]+$/.test(shape.path),
      ),
    ).toEqual([]);
  });

  it('clips only with single closed subpaths', () => {
    expect(
      shapes.filter(
        shape => shape.kind === 'clip' && !/^M[^Mm]+Z$/.test(shape.path),
      ),
    ).toEqual([]);
  });

  it(`has at most ${MAX_PATH_COUNT} paths`, () => {
    expect(
      shapes.filter(shape => shape.kind === 'path').length,
    ).toBeLessThanOrEqual(MAX_PATH_COUNT);
  });
});
