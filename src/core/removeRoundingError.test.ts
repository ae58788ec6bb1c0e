import { removeRoundingError } from './removeRoundingError';

describe('removeRoundingError', () => {
  it('restores a decimal difference that binary arithmetic leaves below its threshold', () => {
    expect(removeRoundingError(16.4 - 14.4)).toBe(2);
  });

  it('keeps a real difference of one thousandth', () => {
    expect(removeRoundingError(1.999)).toBe(1.999);
  });
});
