/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import * as v from 'valibot';
import { dayOf } from '../../../../src/shared/domain/days';
import { tastingFieldsSchema } from '../../../../src/shared/domain/records/entries';
import { itemFieldsSchema } from '../../../../src/shared/domain/records/item';
import { setTimeZone } from '../../../setup/timeZone';
import { itemFields, tastingFields } from '../../../support/records';
import { inEachZone, local } from '../../../support/zones';
import { submitItem, submitTasting } from './typing';

const FUTURE = "The date can't be in the future";

describe.each([
  ['purchaseDate', submitItem],
  ['tastedOn', submitTasting],
])('%s', (field, send) => {
  inEachZone(() => {
    test.each(['2026-01-01', '2025-04-06', '2025-09-07'])('%s is taken from its start', day => {
      const start = local(`${day} 00:00`);
      expect(send({ [field]: day }, dayOf(start - 1)).errors).toEqual({ [field]: FUTURE });
      expect(send({ [field]: day }, dayOf(start)).saved[field]).toBe(day);
    });
  });

  test.each(['2025-02-29', '2025-13-01', '2025-1-5', '3/8/2025', '20255-01-01'])(
    '%s is no date',
    day => {
      expect(send({ [field]: day }).errors[field]).toBe('Use a real date, as YYYY-MM-DD');
    },
  );

  test('a leap day is taken, and a half-typed year is not', () => {
    expect(send({ [field]: '2024-02-29' }).errors).toEqual({});
    expect(send({ [field]: '0025-03-08' }).errors[field]).toBe('Use a date from 1900 on');
  });
});

test('a purchase date may be blank, and a tasting date may not', () => {
  expect(submitItem({ purchaseDate: '' }).saved.purchaseDate).toBeNull();
  expect(submitTasting({ tastedOn: '' }).errors).toEqual({ tastedOn: 'Choose a date' });
});

describe('after a flight west into last year', () => {
  let item, tasting, today;

  beforeEach(() => {
    const now = Date.parse('2026-01-01T10:30Z');
    setTimeZone('Pacific/Kiritimati');
    item = submitItem({ purchaseDate: '2026-01-02', productionYear: '2026' }, dayOf(now)).saved;
    tasting = submitTasting({}, dayOf(now)).saved;
    setTimeZone('Pacific/Pago_Pago');
    today = dayOf(now);
  });

  test('saved dates stay valid while other fields are edited', () => {
    expect(submitItem({ quantity: '3' }, today, item).saved).toEqual({ ...item, quantity: 3 });
    expect(submitTasting({ rating: 4 }, today, tasting).saved.tastedOn).toBe('2026-01-02');
  });

  test('changed dates are held to today', () => {
    const changed = { purchaseDate: '2026-01-01', productionYear: '2027' };
    expect(submitItem(changed, today, item).errors).toEqual({
      purchaseDate: FUTURE,
      productionYear: 'Use a year from 1900 to 2025',
    });
    expect(submitTasting({ tastedOn: '2026-01-01' }, today, tasting).errors.tastedOn).toBe(FUTURE);
  });
});

test('the limits of stored records know no today', () => {
  const ahead = { purchaseDate: '2999-01-01', productionYear: 2999 };
  expect(v.parse(itemFieldsSchema, itemFields(ahead))).toMatchObject(ahead);
  expect(v.safeParse(tastingFieldsSchema, tastingFields({ tastedOn: '2999-01-01' })).success).toBe(
    true,
  );
});
