/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { setTimeZone } from '../../../setup/timeZone';
import { DAY, HOUR, WEEK } from '../../../support/times';
import { createSimulation, ZONES_WITH_CLOCK_CHANGES } from './simulation';

// The simulation checks the promises after every step. These add that it met the hard cases.

const FIRST_VISIT = Date.UTC(2025, 0, 10, 12);

const IN_ANY_HUMIDOR = [
  'add',
  'full humidor',
  'return to Aging',
  'other stage change',
  'rename',
  'check',
  'deletion',
  'interval change',
  'switch off',
  'switch on',
  'restart',
  'clock jump ahead',
  'clock jump back',
  'flight',
  'own notification',
  'opened notification',
  'loss noticed in time',
];

const IN_A_LARGE_HUMIDOR = [
  ...IN_ANY_HUMIDOR,
  'cap reached',
  'repeat',
  'shared notification',
  'late delivery',
  'loss noticed too late',
];

async function simulate(zone, seed, mostItems) {
  setTimeZone(zone);
  const simulation = await createSimulation(seed, mostItems);
  simulation.phone.now = FIRST_VISIT;
  return simulation;
}

/** Three a day are the most that do not share, so nothing fills the phone faster. */
async function buyThreeDailyFor90Days({ buy, chooseInterval, comeBack }) {
  await chooseInterval(90);
  for (let day = 0; day < 90; day += 1) {
    await buy(3);
    await comeBack(DAY);
  }
}

/** Answers with the kinds of event that the random visits brought about. */
async function visitForTwoYears({ phone, seen, visit }) {
  const before = { ...seen };
  const end = phone.now + 730 * DAY;
  while (phone.now < end) await visit();
  return Object.keys(seen).filter(event => seen[event] !== before[event]);
}

test('three items due daily for 90 days reach the cap, and weekly visits miss none', async () => {
  const simulation = await simulate('America/Santiago', 1, 300);
  const { phone, seen, comeBack } = simulation;
  await buyThreeDailyFor90Days(simulation);
  expect(phone.notifier.scheduled).toHaveLength(50);
  for (let week = 0; week < 13; week += 1) await comeBack(WEEK);
  expect(seen['own notification'] - (seen.repeat ?? 0)).toBe(270);
  expect(phone.notifier.showing).toHaveLength(270);
  expect(phone.due()).toHaveLength(270);
});

test.each([
  ['America/Santiago', 2],
  ['America/New_York', 3],
  ['Australia/Lord_Howe', 6],
])('two random years with 300 items keep every promise (%s, seed %d)', async (zone, seed) => {
  const simulation = await simulate(zone, seed, 300);
  await buyThreeDailyFor90Days(simulation);
  expect(await visitForTwoYears(simulation)).toEqual(expect.arrayContaining(IN_A_LARGE_HUMIDOR));
});

// With few items, one event often follows another on the same item.
test.each([
  [8, 'UTC', 4],
  [30, 'Pacific/Pago_Pago', 5],
])('two random years with %d items keep every promise (%s, seed %d)', async (items, zone, seed) => {
  const simulation = await simulate(zone, seed, items);
  expect(await visitForTwoYears(simulation)).toEqual(expect.arrayContaining(IN_ANY_HUMIDOR));
});

test.each(ZONES_WITH_CLOCK_CHANGES)(
  'two years of ignored reminders, with a visit each interval and a flight, bring one an interval (%s)',
  async zone => {
    const { seen, buy, comeBack } = await simulate(zone, 7, 12);
    for (let box = 0; box < 12; box += 1) {
      await buy(1);
      await comeBack(26 * HOUR);
    }
    for (let visit = 0; visit < 26; visit += 1) {
      await comeBack(28 * DAY + 5 * HOUR, false, visit === 13 && 'Europe/Paris');
    }
    expect(seen).toMatchObject({ 'own notification': 12 * 24, repeat: 12 * 23 });
  },
);
