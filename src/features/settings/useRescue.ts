import { useCallback, useEffect } from 'react';
import { useJournal, useSelect } from '../../services/journal/context';
import { messageOf } from '../../shared/errors';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { rescueMessage } from './rescueMessage';

export function useRescue(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, showProgress, tell } = useFeedback();
  return useCallback(async () => {
    const rescuing = showProgress('Rescuing your journal', journal.rescue);
    const rescued = await attempt(rescuing, "Couldn't rescue the journal. Nothing was changed.");
    if (rescued) await tell('Rescue finished', rescueMessage(rescued.result));
  }, [journal, attempt, showProgress, tell]);
}

/** Offers Rescue when a write or a backup meets damage in a journal that is open. */
export function useRescueOffer(): void {
  const { confirm } = useFeedback();
  const damage = useSelect(state => state.damageFound);
  const rescue = useRescue();
  const { store } = useJournal();
  useEffect(() => {
    async function offer(): Promise<void> {
      const accepted = await confirm({
        title: 'Part of your journal is damaged',
        message: `${messageOf(damage)}\nRescue copies all that can be read into a new file, and keeps the damaged one aside.`,
        yes: 'Rescue',
        no: 'Not now',
        kind: 'main',
      });
      if (accepted) await rescue();
    }
    if (damage && store.getState().status === 'ready') offer();
  }, [damage, store, confirm, rescue]);
}
