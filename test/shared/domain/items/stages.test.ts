import { movesBackward, stagesToOffer } from '../../../../src/shared/domain/items/stages';
import { STAGES } from '../../../../src/shared/domain/records/item';
import { anItem } from '../../../support/records';

test('three of the nine moves go backward', () => {
  const backward = STAGES.flatMap(from =>
    STAGES.filter(to => movesBackward(from, to)).map(to => `${from} to ${to}`),
  );
  expect(backward).toEqual(['Opened to Aging', 'Finished to Aging', 'Finished to Opened']);
});

test.each([
  ['Aging', 1, 0, false, ['Finished']],
  ['Opened', 12, 0, false, ['Finished']],
  ['Finished', 1, 0, false, []],
  ['Opened', 0, 0, false, []],
  ['Aging', 2, 1, false, []],
  ['Aging', 2, 1, true, ['Opened']],
  ['Aging', 0, 0, true, ['Opened']],
  ['Aging', 1, 0, true, ['Finished', 'Opened']],
  ['Opened', 1, 0, true, ['Finished']],
  ['Opened', 2, 1, true, []],
  ['Finished', 0, 0, true, []],
  ['Finished', 0, 1, false, ['Opened']],
  ['Finished', 1, 2, false, []],
  ['Opened', 0, 1, false, []],
])('%s, from %d to %d on hand, tasted %p, offers %j', (stage, from, to, tasted, offer) => {
  const before = anItem({ stage, quantity: from });
  expect(stagesToOffer(before, { ...before, quantity: to }, tasted)).toEqual(offer);
});

test('an edit that both empties and finishes an item offers nothing', () => {
  const before = anItem({ quantity: 3 });
  expect(stagesToOffer(before, { ...before, quantity: 0, stage: 'Finished' }, false)).toEqual([]);
});
