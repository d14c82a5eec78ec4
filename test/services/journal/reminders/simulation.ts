import { createDice } from '../../../../dev/sample/random';
import { STAGES } from '../../../../src/shared/domain/records/item';
import { REMINDER_INTERVALS } from '../../../../src/shared/domain/records/settings';
import { setTimeZone } from '../../../setup/timeZone';
import { DAY, HOUR, MINUTE, WEEK } from '../../../support/times';
import { createLedger } from './ledger';
import { boxes, remindingPhone } from './phone';

const CAP = 50;
export const ZONES_WITH_CLOCK_CHANGES = [
  'America/Santiago',
  'America/New_York',
  'Australia/Lord_Howe',
];

function isNight(instant: number) {
  const time = new Date(instant).toTimeString().slice(0, 8);
  return time < '09:00:00' || time > '21:00:00';
}

/** A collector and an unreliable phone, both acting at random, with all of it entered in a ledger. */
export async function createSimulation(seed: number, mostItems: number) {
  const dice = createDice(seed);
  const phone = await remindingPhone();
  const ledger = createLedger(() => phone.now);
  /** How often each kind of event took effect. One that changed nothing does not count. */
  const seen = {};
  let lost = [];
  let purchases = 0;

  function saw(event: string, times = 1) {
    if (times > 0) seen[event] = (seen[event] ?? 0) + times;
  }

  const another = (values, current) => dice.pick(values.filter(value => value !== current));

  /** Only the rows say whom a shared notification is for. */
  function itemsOf({ itemId, notificationId }) {
    if (itemId) return [itemId];
    const rows = [...phone.state().reminders.values()];
    return rows.filter(row => row.notificationId === notificationId).map(row => row.itemId);
  }

  function deliver(lastVisit: number) {
    const fired = phone.notifier.deliverDue();
    for (const notification of fired) {
      const { itemId, fireAt, title } = notification;
      const ids = itemsOf(notification);
      const name = phone.state().items.get(itemId)?.name;
      expect(ids).not.toEqual([]);
      saw('repeat', ids.filter(id => ledger.announced(id, fireAt, lastVisit)).length);
      // One that is past its time can no longer be reworded.
      if (fireAt <= lastVisit) saw('late delivery');
      else expect(title).toBe(name ?? `${ids.length} items are due for a check`);
      saw(itemId ? 'own notification' : 'shared notification');
    }
    return fired;
  }

  function settleLosses() {
    for (const notification of lost) {
      const passed = notification.fireAt <= phone.now;
      if (passed) itemsOf(notification).forEach(id => ledger.excused(id, notification.fireAt));
      saw(passed ? 'loss noticed too late' : 'loss noticed in time');
    }
    lost = [];
  }

  /** Lets time pass, then opens the app. A dozing phone holds back what is due meanwhile. */
  async function comeBack(pause: number, dozing = false, flightTo = null) {
    const wasFull = phone.notifier.scheduled.length + lost.length === CAP;
    const lastVisit = phone.now;
    phone.now += pause;
    const fired = dozing ? [] : deliver(lastVisit);
    settleLosses();
    // Only a full phone needs weekly visits. Otherwise one in each interval is enough.
    const interval = (phone.state().settings.reminderIntervalDays - 1) * DAY;
    if (dozing || pause > (wasFull ? WEEK : interval)) ledger.allowDelay();
    if (pause < 0) ledger.clockSetBack();
    ledger.lookForMissed();
    if (flightTo) setTimeZone(flightTo);

    const restart = dice.chance(15);
    await (restart ? phone.launch() : phone.foreground());
    if (restart) saw('restart');
    await audit();
    return fired;
  }

  async function audit() {
    // Going over the cap, or asking for a past date, ends in a refusal.
    expect(phone.state().remindersRefused).toBe(false);
    expect(phone.due().sort().join()).toBe(ledger.due().sort().join());
    expect(await phone.changesBy(phone.foreground)).toEqual([]);
    const ahead = phone.notifier.scheduled.filter(({ fireAt }) => fireAt > phone.now + MINUTE);
    expect(ahead.filter(({ fireAt }) => isNight(fireAt))).toEqual([]);
    const due = new Set(phone.due());
    expect(phone.notifier.showing.filter(({ itemId }) => itemId && !due.has(itemId))).toEqual([]);
    if (phone.notifier.scheduled.length === CAP) saw('cap reached');
    if (phone.state().items.size === mostItems) saw('full humidor');
  }

  async function buy(count: number) {
    purchases += 1;
    const ids = boxes(Math.min(count, mostItems - phone.state().items.size), `Lot-${purchases}`);
    await phone.add(...ids);
    ids.forEach(id => ledger.staged(id, 'Aging'));
    saw('add', ids.length);
  }

  async function check(ids: string[]) {
    await phone.use(app => app.markChecked(ids));
    ids.forEach(ledger.checked);
    saw('check', ids.length);
  }

  function withAnItem(action) {
    const items = [...phone.state().items.values()];
    return items.length > 0 && action(dice.pick(items));
  }

  function restage({ id, stage: was }) {
    const stage = another(STAGES, was);
    ledger.staged(id, stage);
    saw(stage === 'Aging' ? 'return to Aging' : 'other stage change');
    return phone.use(app => app.editItem(id, { stage }));
  }

  function remove({ id }) {
    ledger.staged(id, null);
    saw('deletion');
    return phone.use(app => app.deleteItem(id));
  }

  function rename({ id, name }) {
    saw('rename');
    return phone.use(app => app.editItem(id, { name: `${name}+` }));
  }

  function chooseInterval(days) {
    ledger.changed({ days });
    saw('interval change');
    return phone.use(app => app.setReminderInterval(days));
  }

  async function turn(on: boolean) {
    if (on === phone.state().settings.agingReminders) return;
    ledger.changed({ on });
    saw(on ? 'switch on' : 'switch off');
    await phone.use(app => app.setReminders(on));
  }

  /** Each with its chance, in percent, at one visit. */
  const actions = [
    [60, () => buy(dice.between(1, 3))],
    [2, () => buy(dice.between(4, 30))],
    [30, () => withAnItem(restage)],
    [15, () => withAnItem(remove)],
    [15, () => withAnItem(rename)],
    [20, () => withAnItem(({ id, stage }) => stage === 'Aging' && check([id]))],
    [50, () => check(ledger.due().slice(0, dice.between(1, 3)))],
    [1, () => check(ledger.due())],
    [
      4,
      () =>
        chooseInterval(another(REMINDER_INTERVALS, phone.state().settings.reminderIntervalDays)),
    ],
    [2, () => turn(false)],
    [25, () => turn(true)],
  ];

  function pauseBeforeVisit() {
    if (dice.chance(2)) {
      saw('clock jump ahead');
      return dice.between(WEEK + 1, 45 * DAY);
    }
    const next = phone.notifier.scheduled.find(({ fireAt }) => fireAt > phone.now + MINUTE);
    // The seconds around a firing are where a reminder is most easily doubled or dropped.
    const aroundNext = next && next.fireAt - phone.now + dice.pick([-30_000, -1, 0, 1]);
    if (aroundNext < WEEK && dice.chance(25)) return aroundNext;
    return dice.between(1, dice.pick([2 * MINUTE, 6 * HOUR, 2 * DAY, 2 * DAY, WEEK]));
  }

  async function visit() {
    if (dice.chance(15)) {
      const share = dice.pick([25, 100]);
      lost = phone.notifier.scheduled.filter(() => dice.chance(share));
      phone.notifier.scheduled = phone.notifier.scheduled.filter(held => !lost.includes(held));
    }
    if (dice.chance(2)) {
      saw('clock jump back');
      await comeBack(-dice.between(1, dice.pick([HOUR, DAY, 20 * DAY])));
    }
    const flightTo =
      dice.chance(3) && dice.pick([...ZONES_WITH_CLOCK_CHANGES, 'Pacific/Kiritimati']);
    if (flightTo) saw('flight');
    const fired = await comeBack(pauseBeforeVisit(), dice.chance(10), flightTo);
    for (const notification of fired.filter(() => dice.chance(50))) {
      if (phone.due().includes(notification.itemId)) ledger.checked(notification.itemId);
      else if (notification.itemId) continue;
      saw('opened notification');
      await phone.use(app => app.openReminder(notification));
    }
    for (const [, action] of actions.filter(([chance]) => dice.chance(chance))) {
      await action();
    }
    await audit();
  }

  return { phone, seen, buy, chooseInterval, comeBack, visit };
}
