import {
  DEMONSTRATION_INDEX,
  hasDecidedLevel,
  INITIAL_RUN,
  recordAnswer,
  selectLevel,
  summarizeStereoRun,
} from './stereoRun';

const LEVELS = [
  { disparityPx: 8, arcsec: 227.8 },
  { disparityPx: 4, arcsec: 113.9 },
  { disparityPx: 2, arcsec: 56.9 },
];

/** `answers` has "+" for a correct answer and "-" for an error; spaces are ignored. */
function applyAnswers(answers, run = selectLevel(INITIAL_RUN, 0)) {
  return [...answers.replace(/ /g, '')].reduce(
    (current, answer) => recordAnswer(current, answer === '+', LEVELS.length),
    run,
  );
}

it('stays on the demonstration after errors, with no finding', () => {
  const run = applyAnswers('---', INITIAL_RUN);
  expect([run.levelIndex, run.isFinished, hasDecidedLevel(run)]).toEqual([
    DEMONSTRATION_INDEX,
    false,
    false,
  ]);
});

it('starts the coarsest level after a correct demonstration', () => {
  expect(applyAnswers('+', INITIAL_RUN).levelIndex).toBe(0);
});

it('passes a level with three correct in four', () => {
  expect(applyAnswers('+-++').levelIndex).toBe(1);
});

it('reports the finest level passed when the next one fails', () => {
  const run = applyAnswers('+++ +++ ++--');
  expect(run.isFinished).toBe(true);
  expect(summarizeStereoRun(run, LEVELS)).toMatchObject({
    value: '114',
    unit: 'arcsec',
    tables: [
      {
        rows: [
          ['228″', '3 of 3', 'Passed'],
          ['114″', '3 of 3', 'Passed'],
          ['57″', '2 of 4', 'Failed'],
        ],
      },
    ],
  });
});

it('reports an upper bound when the finest level passes', () => {
  expect(summarizeStereoRun(applyAnswers('+++ +++ +++'), LEVELS)).toMatchObject(
    { value: '57', unit: 'arcsec or better' },
  );
});

it('reports an upper bound when the next level is incomplete', () => {
  expect(summarizeStereoRun(applyAnswers('+++ -'), LEVELS)).toMatchObject({
    value: '228',
    unit: 'arcsec or better',
  });
});

it('reports no threshold when the coarsest level fails', () => {
  const run = applyAnswers('--');
  expect([run.isFinished, summarizeStereoRun(run, LEVELS).value]).toEqual([
    true,
    'No level passed',
  ]);
});

it('moves coarser after a failure at a selected level, and finishes on the first pass', () => {
  const run = applyAnswers('-- +++', selectLevel(INITIAL_RUN, 2));
  expect([run.isFinished, summarizeStereoRun(run, LEVELS).value]).toEqual([
    true,
    '114',
  ]);
});

it('retests a decided level from no trials', () => {
  expect(selectLevel(applyAnswers('+++'), 0).tallies[0]).toEqual({
    correctCount: 0,
    trialCount: 0,
  });
});

it('warns when a level coarser than the threshold failed', () => {
  const run = applyAnswers(
    '+++',
    selectLevel(applyAnswers('--', selectLevel(INITIAL_RUN, 1)), 2),
  );
  expect(summarizeStereoRun(run, LEVELS).warnings).toHaveLength(1);
});
