import { useJournal } from '../../services/journal/context';
import { recordsIn } from '../../services/journal/state';
import { holdings } from '../../shared/domain/records/records';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { askTwice } from './askTwice';

export function useDeleteAll(): () => Promise<void> {
  const journal = useJournal();
  const feedback = useFeedback();
  const { attempt, showProgress, toast } = feedback;

  return async () => {
    const held = holdings(recordsIn(await journal.wholeState()));
    const sure = await askTwice(feedback, {
      title: 'Delete all data?',
      message: `This ${held && `deletes ${held}, and `}resets your reminders and settings.`,
      yes: 'Delete',
      again: {
        message: "This can't be undone. Only a saved backup could bring your journal back.",
        yes: 'Delete all data',
        no: 'Keep my data',
      },
    });
    if (!sure) return;
    const deleting = showProgress('Deleting', journal.deleteAllData);
    if (await attempt(deleting, "Couldn't delete your data. Nothing was changed.")) {
      toast('All data deleted');
    }
  };
}
