import { useJournal } from '../../services/journal/context';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { deviceHoldings } from './holdings';

export function useDeleteAll(): () => Promise<void> {
  const journal = useJournal();
  const { ask, attempt, confirm, showProgress, toast } = useFeedback();

  return async () => {
    const held = deviceHoldings(await journal.wholeState());
    const meant = await confirm({
      title: 'Delete all data?',
      message: `This ${held && `deletes ${held}, and `}resets your reminders and settings.`,
      yes: 'Delete',
    });
    if (!meant) return;
    // The buttons change places, so that a double tap cannot answer both questions.
    const sure = await ask({
      title: 'Are you sure?',
      message: "This can't be undone. Only a saved backup could bring your journal back.",
      choices: [
        { label: 'Keep my data', kind: 'other' },
        { label: 'Delete all data', value: true, kind: 'danger' },
      ],
    });
    if (sure && (await attempt(showProgress('Deleting', journal.deleteAllData)))) {
      toast('All data deleted');
    }
  };
}
