import { DAY, HOUR } from '../../../support/times';

/** A shared notification waits for the last item of its day, and a flight moves that day's hours. */
const LONGEST_DELAY = 25 * HOUR;

const iso = (instant: number) => new Date(instant).toJSON();

/** So many calendar days later, between 09:00 and 21:00. Written apart from the app's own sum. */
function daysAfter(instant: number, days: number) {
  const from = new Date(instant);
  const at = (...time) =>
    new Date(from.getFullYear(), from.getMonth(), from.getDate() + days, ...time);
  const sameTime = at(
    from.getHours(),
    from.getMinutes(),
    from.getSeconds(),
    from.getMilliseconds(),
  );
  return Math.min(Math.max(sameTime, at(9)), at(21));
}

/** What the collector has done and been told. It knows the promises, and nothing of the planner. */
export function createLedger(clock: () => number) {
  const aging = new Map();
  const checks = new Map();
  /** When each item was last announced. */
  const told = new Map();
  const settings = { on: true, days: 30 };
  let owedFrom = 0;

  const since = id => Math.max(aging.get(id), checks.get(id) ?? 0);
  const onWrongClock = (id, time) => since(id) > time + DAY;
  // A flight can put the due time some hours after the announcement.
  const wasTold = (id, time) => told.get(id) > dueAt(id, time) - DAY;
  const dueAt = (id, time) => (onWrongClock(id, time) ? 0 : daysAfter(since(id), settings.days));
  const isDue = (id, time) => settings.on && (wasTold(id, time) || dueAt(id, time) <= time);
  const owedAt = (id, time) =>
    wasTold(id, time) ? daysAfter(told.get(id), settings.days) : dueAt(id, time);
  const missedBy = (id, time) => time > Math.max(owedFrom, owedAt(id, time)) + LONGEST_DELAY;

  function broken(id, what) {
    throw new Error(`${iso(clock())}: ${id}, waiting since ${iso(since(id))}, ${what}`);
  }

  /** The app had no way to announce sooner, so what is due is owed from now. */
  function allowDelay() {
    owedFrom = clock();
  }

  return {
    allowDelay,
    due: () => [...aging.keys()].filter(id => isDue(id, clock())),

    staged(id, stage) {
      if (stage === 'Aging') aging.set(id, clock());
      else aging.delete(id);
    },
    checked(id) {
      checks.set(id, clock());
      aging.set(id, Math.min(aging.get(id), clock()));
    },
    changed(patch) {
      Object.assign(settings, patch);
      allowDelay();
    },
    /** An announcement that now lies over a day ahead has not happened. */
    clockSetBack() {
      for (const [id, time] of told) if (time > clock() + DAY) told.delete(id);
      allowDelay();
    },

    /** Answers whether it was a repeat. */
    announced(id, time, plannedAt) {
      if (!aging.has(id)) broken(id, 'was announced, but is gone or not Aging');
      if (!isDue(id, time) && !isDue(id, plannedAt)) broken(id, 'was announced, but was not due');
      const repeat = wasTold(id, time);
      if (repeat && time - told.get(id) < (settings.days - 0.5) * DAY) {
        broken(id, `was announced twice in an interval, at ${[told.get(id), time].map(iso)}`);
      }
      if (missedBy(id, time)) broken(id, 'was announced too late');
      told.set(id, time);
      return repeat;
    },
    /** The phone lost its notification, and the time passed before the app could notice. */
    excused(id, time) {
      told.set(id, time);
    },
    lookForMissed() {
      for (const id of settings.on ? aging.keys() : []) {
        if (missedBy(id, clock())) broken(id, 'was missed');
      }
    },
  };
}
