import { useJournal } from '../../services/journal/context';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { askTwice } from './askTwice';

export function useStartOver(): () => Promise<void> {
  const journal = useJournal();
  const feedback = useFeedback();
  return async () => {
    const sure = await askTwice(feedback, {
      title: 'Start over?',
      message: 'You will have an empty humidor. Rescue can usually bring back nearly everything.',
      yes: 'Start over',
      again: {
        message: "The damaged file is kept aside, but Slowleaf won't offer to rescue it again.",
        yes: 'Start over',
        no: 'Cancel',
      },
    });
    if (!sure) return;
    await feedback.attempt(journal.startOver(), "Couldn't start over. Nothing was changed.");
  };
}
