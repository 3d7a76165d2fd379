import { createBlankAnswer, findNextIncompleteIndex } from './answer-values';

const answers = [null, 'pass', null, 'fail'].map((result) => ({
  ...createBlankAnswer('item-1', 'user-1'),
  result,
}));

describe('findNextIncompleteIndex', () => {
  it('passes over an item that was skipped before the current one', () => {
    expect(findNextIncompleteIndex(answers, 1)).toBe(2);
  });

  it('returns to the first skipped item when none follows', () => {
    expect(findNextIncompleteIndex(answers, 2)).toBe(0);
  });
});
