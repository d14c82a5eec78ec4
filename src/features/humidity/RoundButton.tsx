import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useJournal, useSelect, useSelectInView, useToday } from '../../services/journal/context';
import type { ById } from '../../shared/collections';
import { dayOf, formatPastDay } from '../../shared/domain/days';
import { itemsInRound } from '../../shared/domain/humidity/readings';
import { locationKey, locationsOf } from '../../shared/domain/items/locations';
import { lastEnteredFirst, type Round } from '../../shared/domain/records/entries';
import { countOf } from '../../shared/domain/text/format';
import { BarText } from '../../shared/ui/BarText';
import { ChipChoice } from '../../shared/ui/ChipChoice';
import { Sheet } from '../../shared/ui/feedback/Sheet';
import { useInViewAnd } from '../../shared/ui/inView';
import { TextButton } from '../../shared/ui/TextButton';
import { ReadingFields } from './ReadingFields';

function lastRoundIn(rounds: ById<Round>, location: string | null): Round | undefined {
  const keyOf = (place: string | null): string | null => place && locationKey(place);
  return [...rounds.values()]
    .filter(round => keyOf(round.location) === keyOf(location))
    .sort(lastEnteredFirst)[0];
}

function RoundFields({ onClose }: { onClose: () => void }): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const items = useSelect(state => state.items);
  const rounds = useSelect(state => state.rounds);
  const locations = useMemo(() => locationsOf(itemsInRound(items, null)), [items]);
  const [location, setLocation] = useState(() => {
    const last = journal.store.getState().flags.roundLocation;
    return (last && locations.get(locationKey(last))) ?? null;
  });
  const reached = useMemo(() => itemsInRound(items, location), [items, location]);

  const last = lastRoundIn(rounds, location);
  const where = location === null ? 'Aging or Opened' : `in ${location}`;
  const lastTime = last
    ? ` Last time: ${last.pct}%, ${formatPastDay(dayOf(last.recordedAt), today)}.`
    : '';
  const chips = (focusField: () => void): ReactNode =>
    locations.size > 0 && (
      <ChipChoice
        label="Location"
        options={[...[...locations.values()].sort(), null]}
        value={location}
        labelOf={each => each ?? 'Everywhere'}
        onChoose={chosen => {
          setLocation(chosen);
          focusField();
        }}
      />
    );

  return (
    <ReadingFields
      items={reached}
      note={`For the ${countOf(reached.length, 'item')} ${where}.${lastTime}`}
      above={chips}
      onSave={(pct, check) => journal.logRound(location, pct, check)}
      onClose={onClose}
    />
  );
}

/** Opens the sheet for a round: one reading for all the items of a location. */
export function RoundButton(): ReactElement | null {
  const [logging, setLogging] = useState(false);
  const showsSheet = useInViewAnd(logging);
  const items = useSelectInView(state => state.items);
  const close = (): void => setLogging(false);
  if ([...items.values()].every(item => item.stage === 'Finished')) return null;
  return (
    <>
      <BarText>
        <TextButton
          label="Log humidity"
          icon="water-plus-outline"
          onPress={() => setLogging(true)}
        />
      </BarText>
      {showsSheet && (
        <Sheet title="Log humidity" onClose={close}>
          <RoundFields onClose={close} />
        </Sheet>
      )}
    </>
  );
}
