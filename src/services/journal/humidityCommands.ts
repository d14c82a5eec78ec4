import { valuesAt } from '../../shared/collections';
import type { Instant } from '../../shared/domain/days';
import * as rules from '../../shared/domain/humidity/readingChanges';
import { itemsInRound, readingsOf, type AnyReading } from '../../shared/domain/humidity/readings';
import { markChecked, updateWithReading } from '../../shared/domain/items/itemChanges';
import type { Change } from '../../shared/domain/records/changes';
import type { Item } from '../../shared/domain/records/item';
import { isDue } from '../../shared/domain/reminders/due';
import { countOf } from '../../shared/domain/text/format';
import type { JournalState } from './state';
import { onItem, type Rule, type Writer } from './writer';

/** With `check`, the items that a reading reaches and that are due are also marked checked. */
export interface HumidityCommands {
  logHumidity(itemId: string, pct: number, check?: boolean): Promise<void>;
  /** A null location is Everywhere. */
  logRound(location: string | null, pct: number, check?: boolean): Promise<void>;
  /** Deletes the item's own reading, or takes the item out of a round. */
  deleteReading(itemId: string, readingId: string): Promise<void>;
  deleteRound(id: string): Promise<void>;
}

function checkDue(items: readonly Item[], state: JournalState, now: Instant): Change[] {
  return markChecked(
    items.filter(item => isDue(item, state, now)),
    now,
  );
}

export function humidityCommands({ writeHistory, remember }: Writer): HumidityCommands {
  return {
    async logHumidity(id, pct, check) {
      await writeHistory(
        onItem(id, (item, stamp, state) => [
          ...updateWithReading({ id, humidityPct: pct }, stamp),
          ...checkDue(check ? [item] : [], state, stamp.now),
        ]),
      );
    },

    async logRound(location, pct, check) {
      const reached = ({ items }: JournalState): Item[] => itemsInRound(items, location);
      const rule: Rule = (state, stamp) => {
        const items = reached(state);
        if (items.length === 0) throw new Error('The round reaches no item');
        return [
          ...rules.logRound(items, { location, pct }, stamp),
          ...checkDue(check ? items : [], state, stamp.now),
        ];
      };
      await writeHistory(rule, {
        undo: ({ before }) => ({
          message: `Logged ${pct}% for ${countOf(reached(before).length, 'item')}`,
        }),
      });
      remember({ roundLocation: location });
    },

    async deleteReading(itemId, readingId) {
      const readingIn = (state: JournalState): AnyReading | undefined =>
        readingsOf(state, itemId).find(({ id }) => id === readingId);
      const rule: Rule = (state, { now }) => {
        const reading = readingIn(state);
        return reading ? rules.deleteReading(reading, itemId, state, now) : [];
      };
      await writeHistory(rule, {
        undo: ({ before }) => ({ message: `Deleted ${readingIn(before)?.pct}%` }),
      });
    },

    async deleteRound(id) {
      await writeHistory(
        (state, { now }) =>
          valuesAt(state.rounds, [id]).flatMap(round => rules.deleteRound(round, state, now)),
        { undo: ({ before }) => ({ message: `Deleted the ${before.rounds.get(id)?.pct}% round` }) },
      );
    },
  };
}
