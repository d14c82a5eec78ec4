import { changedFields, chunks, oncePer } from '../../src/shared/collections';

test('chunks keep every value, and none is empty', () => {
  const split = text => chunks([...text], 2).map(chunk => chunk.join(''));
  expect(['', 'abcd', 'abcde'].map(split)).toEqual([[], ['ab', 'cd'], ['ab', 'cd', 'e']]);
});

test('lists are compared by what they hold, and null differs from 0', () => {
  const before = { same: ['Hay'], longer: ['Hay'], cleared: 0, absent: 1 };
  const changed = { longer: ['Hay', 'Nuts'], cleared: null };
  expect(changedFields(before, { same: ['Hay'], ...changed })).toStrictEqual(changed);
});

test('a field given as undefined is left alone', () => {
  expect(changedFields({ name: 'Alma' }, { name: undefined })).toStrictEqual({});
});

test('a value is derived once for each object', () => {
  const copyOf = oncePer(record => ({ ...record }));
  const record = { name: 'Alma' };
  expect(copyOf(record)).toBe(copyOf(record));
  expect(copyOf({ ...record })).not.toBe(copyOf(record));
});
