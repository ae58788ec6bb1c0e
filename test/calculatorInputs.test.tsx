import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { TextInput } from 'react-native';

import { SAMPLES } from '../scripts/samples';
import { TOOLS } from '../src/features/registry';
import { renderTool } from './renderApp';

const CASES = Object.entries(SAMPLES).flatMap(([toolId, samples]) =>
  samples.map((params, index) => ({ toolId, params, index })),
);

const ARBITRARY_TEXT = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,-+/ e٣'), maxLength: 5 }),
  fc.double({ min: -40, max: 700, noNaN: true }).map(value => value.toFixed(2)),
  fc.integer({ min: -12, max: 60 }).map(String),
);

const BROKEN_OUTPUT = /NaN|undefined|Infinity|\[object|[-−]0\.0+(?!\d)/;

/** The limits in a field's hint, such as "18 to 35 mm", which are the values most likely to break a formula. */
function readLimitTexts(input) {
  return (
    /^(\S+) to ([+−\d.]+)/
      .exec(input.props.accessibilityHint ?? '')
      ?.slice(1) ?? []
  );
}

it('has a sample for every calculator', () => {
  expect(
    TOOLS.filter(tool => tool.kind === 'calculator' && !SAMPLES[tool.id]).map(
      tool => tool.id,
    ),
  ).toEqual([]);
});

describe.each(CASES)('$toolId, sample $index', ({ toolId, params, index }) => {
  it('gives a result', async () => {
    await renderTool(toolId, { params, tab: 'Settings' });
    expect(screen.getByTestId('result-card')).toBeOnTheScreen();
  });

  it('survives limits and arbitrary text in every field', async () => {
    await renderTool(toolId, { params, tab: 'Settings' });
    const tool = screen.getByTestId(`tool-${toolId}`);
    for (const inputIndex of tool.findAllByType(TextInput).keys()) {
      // Found again each time, because an earlier field's text can remount the later ones.
      const input = tool.findAllByType(TextInput)[inputIndex];
      const sampleText = input.props.value;
      const texts = [
        ...readLimitTexts(input),
        '0',
        '',
        ...fc.sample(ARBITRARY_TEXT, {
          seed: 100 * index + inputIndex,
          numRuns: 6,
        }),
      ];
      for (const text of texts) {
        fireEvent.changeText(input, text);
        expect(tool).not.toHaveTextContent(BROKEN_OUTPUT);
      }
      fireEvent.changeText(input, sampleText);
    }
    expect(screen.getByTestId('result-card')).toBeOnTheScreen();
  });
});
