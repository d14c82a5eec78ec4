import { DAY, HOUR } from '../../../support/times';

/** A shared notification waits for the last item of its day, and a day can have 25 hours. */
const LONGEST_DELAY = 25 * HOUR;

const UNANNOUNCED = { told: false, mayRepeat: false };

/** What the collector has done and been told. It knows the promises, and nothing of the planner. */
export function createLedger(clock: () => number) {
  const aging = new Map();
  const checks = new Map();
  const settings = { on: true, days: 30 };
  let owedFrom = 0;

  const dueAt = id => Math.max(aging.get(id).agedAt, checks.get(id) ?? 0) + settings.days * DAY;

  function broken(id, what) {
    throw new Error(`${new Date(clock()).toISOString()}: ${id} ${what}`);
  }

  function allowRepeats() {
    for (const entry of aging.values()) entry.mayRepeat = true;
  }

  /** The app had no way to announce sooner, so what is due is owed from now. */
  function allowDelay() {
    owedFrom = Math.max(owedFrom, clock());
  }

  const missedBy = (id, time) =>
    !aging.get(id).told && time > owedFrom + LONGEST_DELAY && time > dueAt(id) + LONGEST_DELAY;

  return {
    allowRepeats,
    allowDelay,
    due: () => [...aging.keys()].filter(id => settings.on && dueAt(id) <= clock()),

    staged(id, stage) {
      if (stage === 'Aging') aging.set(id, { agedAt: clock(), ...UNANNOUNCED });
      else aging.delete(id);
    },
    checked(id) {
      checks.set(id, clock());
      Object.assign(aging.get(id), UNANNOUNCED);
    },
    changed(patch) {
      Object.assign(settings, patch);
      allowRepeats();
      allowDelay();
    },

    announced(id, time) {
      const entry = aging.get(id);
      if (!entry) broken(id, 'was announced, but is gone or not Aging');
      if (!settings.on || dueAt(id) > time) broken(id, 'was announced, but was not due');
      if (entry.told && !entry.mayRepeat) broken(id, 'was announced twice');
      if (missedBy(id, time)) broken(id, 'was announced too late');
      Object.assign(entry, { told: true, mayRepeat: false });
    },
    /** The phone lost its notification, and the time passed before the app could notice. */
    excused(id) {
      aging.get(id).told = true;
    },
    lookForMissed() {
      for (const id of settings.on ? aging.keys() : []) {
        if (missedBy(id, clock())) broken(id, 'was missed');
      }
    },
  };
}
