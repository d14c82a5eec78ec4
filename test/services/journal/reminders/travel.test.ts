/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { setTimeZone } from '../../../setup/timeZone';
import { DAY, HOUR } from '../../../support/times';
import { inEachZone, local } from '../../../support/zones';
import { boxes, newPhone, remindingPhone } from './phone';

inEachZone(() => {
  test('today is read when it is needed, not at launch', async () => {
    const phone = await newPhone();
    const days = [];
    for (const time of ['2025-12-31 23:59', '2026-01-01 00:00']) {
      phone.now = local(time);
      await phone.use(app => days.push(app.today()));
    }
    expect(days).toEqual(['2025-12-31', '2026-01-01']);
  });
});

test('after a flight, reminders are grouped by the new local day and none comes twice', async () => {
  setTimeZone('Pacific/Kiritimati');
  const phone = await remindingPhone();
  phone.now = local('2025-06-01 22:00');
  for (const id of boxes(4)) {
    await phone.add(id);
    phone.wait(HOUR);
  }
  expect(phone.notifier.scheduled).toHaveLength(4);

  setTimeZone('America/Santiago');
  await phone.foreground();
  expect(phone.wait(30 * DAY + HOUR)).toMatchObject([{ title: '4 items are due for a check' }]);

  setTimeZone('Pacific/Pago_Pago');
  await phone.foreground();
  expect(phone.wait(29 * DAY)).toEqual([]);
});

test('an announced item stays due in a zone where its time has not come yet', async () => {
  setTimeZone('Europe/Paris');
  const phone = await remindingPhone();
  phone.now = local('2025-06-01 10:00');
  await phone.add('A');
  expect(phone.wait(30 * DAY)).toHaveLength(1);
  setTimeZone('America/New_York');
  await phone.foreground();
  expect([phone.due(), phone.wait(29 * DAY)]).toEqual([['A'], []]);
});
