import { readdirSync, readFileSync } from 'node:fs';

import { methodSourceSchema } from '../src/types/result';

const METHODS = readdirSync('src', { recursive: true })
  .filter(path => /(methods|Method)\.ts$/.test(path))
  .flatMap(path => Object.values(require(`../src/${path}`)))
  .filter(value => methodSourceSchema.safeParse(value).success);

const STATUS_LABELS = {
  crossChecked: 'Cross-checked',
  unchecked: '**Unchecked**',
};

const DOCUMENTED_ROWS = readFileSync('docs/clinical-sources.md', 'utf8').split(
  '\n',
);

it.each(METHODS)(
  'lists "$name" with its status and citations',
  ({ name, verification, citations }) => {
    const expectedTexts = [name, STATUS_LABELS[verification], ...citations];
    expect(
      DOCUMENTED_ROWS.filter(row =>
        expectedTexts.every(text => row.includes(text)),
      ),
    ).not.toEqual([]);
  },
);
