import type { ReactElement } from 'react';
import { useJournal, useSelect, useSelectInView } from '../../services/journal/context';
import type { JournalState } from '../../services/journal/state';
import { oncePer } from '../../shared/collections';
import { dayOf, formatNearDay } from '../../shared/domain/days';
import { REMINDER_INTERVALS } from '../../shared/domain/records/settings';
import { checksAhead } from '../../shared/domain/reminders/due';
import { countOf } from '../../shared/domain/text/format';
import { Card } from '../../shared/ui/Card';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { LiveText } from '../../shared/ui/LiveText';
import { Segmented } from '../../shared/ui/Segmented';
import { SwitchRow } from '../../shared/ui/SwitchRow';

const whatIsNext = oncePer((state: JournalState): string => {
  const { settings, now } = state;
  if (!settings.agingReminders) return 'Reminders are off.';
  const { due, next } = checksAhead(state, now);
  const lines = [
    due > 0 && `${countOf(due, 'item')} ${due === 1 ? 'is' : 'are'} due for a check now.`,
    next && `Next check: ${formatNearDay(dayOf(next.at), dayOf(now))}, ${next.item.name}`,
  ];
  return lines.filter(Boolean).join('\n') || 'Nothing is aging right now.';
});

export function ReminderSettings(): ReactElement {
  const journal = useJournal();
  const { attempt } = useFeedback();
  const settings = useSelect(state => state.settings);
  const next = useSelectInView(whatIsNext);
  return (
    <Card>
      <SwitchRow
        strong
        label="Aging reminders"
        note="A nudge to check each aging box"
        on={settings.agingReminders}
        onChange={on => attempt(journal.setReminders(on))}
      />
      <Segmented
        label="Time between checks"
        options={REMINDER_INTERVALS}
        labelOf={days => countOf(days, 'day')}
        value={settings.reminderIntervalDays}
        onChoose={days => attempt(journal.setReminderInterval(days))}
      />
      <LiveText text={next} />
    </Card>
  );
}
