import fc from 'fast-check';

import samples from '../dev/samples/lens-power.json';
import { evaluateFields } from '../src/components/calculator/evaluateFields';
import { resolveOutcome } from '../src/components/calculator/resolveOutcome';
import { TOOLS } from '../src/features/registry';
import { resultSummarySchema } from '../src/types/result';

const SEEDED = { seed: 3, numRuns: 300 };
const MALFORMED_TEXT_PATTERN =
  /NaN|Infinity|undefined|null|[-−]0(\.0+)?(?![.\d])/;
const CASES = Object.entries(samples).flatMap(([toolId, toolSamples]) =>
  toolSamples.map((sample, sampleIndex) => ({ toolId, sampleIndex, sample })),
);

/** A calculator's screen is a function that passes its definition to CalculatorScreen. */
async function loadDefinition(toolId: string) {
  const tool = TOOLS.find(candidate => candidate.id === toolId);
  const { default: createElement } = await tool.loadScreen();
  return createElement({ tool, params: {} }).props.definition;
}

/** Covers the whole range that a numeric field states in its message, or returns null for another kind of field. */
function createTextArbitrary(field, texts) {
  const limits = field
    .parse('99999', texts)
    .message?.match(/between (\S+) and ([+−\d.]+)/);
  if (!limits) {
    return null;
  }
  const [min, max] = limits
    .slice(1)
    .map(limit => Math.round(100 * Number(limit.replace('−', '-'))));
  const hundredthsArbitrary = fc.integer({ min, max });
  const isInteger =
    field.parse(String((min + 1) / 100), texts).status === 'invalid';
  return hundredthsArbitrary.map(hundredths =>
    String(isInteger ? Math.round(hundredths / 100) : hundredths / 100),
  );
}

function listDisplayedTexts({ drawings = [], ...summary }): string {
  return JSON.stringify([
    summary,
    drawings.map(drawing => drawing.labels.map(label => label.text)),
  ]);
}

describe.each(CASES)('$toolId, sample $sampleIndex', ({ toolId, sample }) => {
  let definition;
  let sampleTexts;

  beforeAll(async () => {
    definition = await loadDefinition(toolId);
    const initialTexts = Object.entries(definition.fields).map(
      ([name, field]) => [name, field.initialText ?? ''],
    );
    sampleTexts = { ...Object.fromEntries(initialTexts), ...sample };
  });

  it('gives a result', () => {
    expect(
      resolveOutcome(definition, evaluateFields(definition.fields, sampleTexts))
        .pending,
    ).toBeUndefined();
  });

  it('shows no NaN and no negative zero over the accepted ranges', () => {
    const arbitraries = evaluateFields(definition.fields, sampleTexts)
      .visibleFields.map(([name, field]) => [
        name,
        createTextArbitrary(field, sampleTexts),
      ])
      .filter(([name, arbitrary]) => arbitrary && sampleTexts[name] !== '');
    fc.assert(
      fc.property(fc.record(Object.fromEntries(arbitraries)), texts => {
        const evaluation = evaluateFields(definition.fields, {
          ...sampleTexts,
          ...texts,
        });
        expect(evaluation.errors).toEqual([]);
        const { result } = resolveOutcome(definition, evaluation);
        if (result) {
          const summary = resultSummarySchema.parse(result.summary);
          expect(listDisplayedTexts(summary)).not.toMatch(
            MALFORMED_TEXT_PATTERN,
          );
          expect(JSON.stringify(summary.drawings ?? [])).not.toMatch(/NaN/);
        }
      }),
      SEEDED,
    );
  });
});
