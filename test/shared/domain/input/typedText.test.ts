import { itemFields } from '../../../support/records';
import { submitItem, submitTasting } from './typing';

const OPTIONAL = ['brand', 'line', 'factory', 'country', 'wrapper', 'binder', 'vitola', 'location'];

test.each([
  ['is trimmed', ' \tReserva 52\u00a0\n', 'Reserva 52'],
  ['is composed', 'Padro\u0301n', 'Padr\u00f3n'],
  ['loses NUL', 'Re\0serva \0', 'Reserva'],
  ['loses the first half of an emoji, and nothing else', 'a\ud83db', 'ab'],
  ['loses the second half of an emoji, and nothing else', 'a\udd25b', 'ab'],
  ['loses a run of halves', '\udd25\udd25\udd25a\ud83d\ud83d', 'a'],
  ['keeps an emoji between two halves', 'a\ud83d🔥\udd25', 'a🔥'],
  [
    'loses the marks that come with pasting',
    '\ufeffRe\u200bser\u00adva\u200e \u202a52\u202c',
    'Reserva 52',
  ],
  ['keeps the joiners of emoji and Persian', '👩‍🌾 می‌خواهم', '👩‍🌾 می‌خواهم'],
  ['has one space for tabs, line breaks and runs', 'Serie\tV\r\nNo.   4', 'Serie V No. 4'],
  ['keeps signs and markup', `<b>R&J</b> 100% "D'Or"_1`, `<b>R&J</b> 100% "D'Or"_1`],
])('text %s', (_, name, saved) => {
  expect(submitItem({ name }).saved.name).toBe(saved);
});

test.each(['', '   ', '\0', '\u200b', '\u200d \u200e'])('the name %j is missing', name => {
  expect(submitItem({ name }).errors).toEqual({ name: 'Enter a name' });
});

test.each(OPTIONAL)('a blank %s is not set', field => {
  expect(submitItem({ [field]: '  ' }).saved[field]).toBeNull();
});

test.each(['name', ...OPTIONAL])('%s takes 80 code points, and says so at 81', field => {
  expect(submitItem({ [field]: ` ${'🔥'.repeat(80)} ` }).saved[field]).toBe('🔥'.repeat(80));
  expect(submitItem({ [field]: 'o\u0301'.repeat(80) }).saved[field]).toHaveLength(80);
  expect(submitItem({ [field]: '🔥'.repeat(81) }).errors).toEqual({
    [field]: 'Too long: 81 of 80 characters',
  });
});

test('notes keep their line breaks and emoji', () => {
  const notes = 'First third: cedar 👨‍👩‍👧\n\n  Then cocoa ☕️';
  expect(submitTasting({ notes: `${notes}\n` }).saved.notes).toBe(notes);
});

test('notes take 2,000 code points and are never cut', () => {
  expect(submitTasting({ notes: '🔥'.repeat(2000) }).saved.notes).toBe('🔥'.repeat(2000));
  expect(submitTasting({ notes: '🔥'.repeat(2001) }).errors).toEqual({
    notes: 'Too long: 2,001 of 2,000 characters',
  });
});

test.each(['\u200b', 'Serie\tV'])(
  'the name %j, stored by 1.0.0, stays through an edit of another field',
  name => {
    const before = itemFields({ name });
    expect(submitItem({ quantity: '3' }, undefined, before).saved).toEqual({
      ...before,
      quantity: 3,
    });
  },
);
