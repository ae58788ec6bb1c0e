import {
  convertToLensProfile,
  convertToNamedLens,
  parseNamedLens,
  serializeNamedLens,
  validateLensName,
} from './namedLens';

const LENS = {
  id: 'lens-1',
  name: 'Monofocal',
  aConstant: 119.1,
  surgeonFactorMm: 0,
};

describe('named lenses', () => {
  it('keeps a constant of zero through storage', () => {
    expect(convertToNamedLens(convertToLensProfile(LENS))).toEqual(LENS);
  });

  it('parses what it serialized', () => {
    expect(parseNamedLens(serializeNamedLens(LENS))).toEqual(LENS);
  });

  it.each(['', '{', '{"id":"lens-1"}'])('parses %p as no lens', text => {
    expect(parseNamedLens(text)).toBeUndefined();
  });

  it.each([
    [' ', 'Enter a name for the lens'],
    [' monoFOCAL ', 'Another lens has this name'],
    ['x'.repeat(41), 'Name must be 40 characters or fewer'],
    ['x'.repeat(40), undefined],
  ])('validates the name %p', (name, expectedMessage) => {
    expect(validateLensName(name, [LENS])).toBe(expectedMessage);
  });
});
