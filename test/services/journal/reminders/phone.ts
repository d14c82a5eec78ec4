import { createFlagStorage } from '../../../../src/services/flags';
import { createJournal, type Journal } from '../../../../src/services/journal/journal';
import { isDue } from '../../../../src/shared/domain/reminders/due';
import { createMemoryFiles } from '../../../standIns/memoryFiles';
import { createMemoryNotifier } from '../../../standIns/memoryNotifier';
import { createMemoryRepository } from '../../../standIns/memoryRepository';
import { itemFields } from '../../../support/records';
import { START } from '../../../support/times';

/** The stand-ins use no timers, so by then the app has done all that it set out to do. */
export const idle = () => new Promise(setImmediate);

/** The app without its screens, on a phone whose clock the test moves. */
export async function newPhone() {
  const clock = () => phone.now;
  const notifier = createMemoryNotifier(clock);
  const repository = createMemoryRepository();
  const others = { flagStorage: createFlagStorage(), files: createMemoryFiles() };
  let app: Journal;

  const phone = {
    now: START,
    notifier,
    repository,
    state: () => app.store.getState(),

    /** Never syncs by itself, so that a sync which the app forgets is noticed. */
    async use(command: (journal: Journal) => unknown) {
      await command(app);
      await idle();
    },
    launch() {
      app = createJournal({ ...others, repository, notifier, clock });
      return phone.use(() => app.load());
    },
    foreground() {
      app.tick();
      return phone.use(() => app.syncReminders());
    },
    /** Lets time pass with the app out of use, and answers with what fired. */
    wait(duration: number) {
      phone.now += duration;
      return notifier.deliverDue();
    },
    /** Each item's name is its id. */
    add: (...ids: string[]) =>
      phone.use(() => Promise.all(ids.map(id => app.addItem(id, itemFields({ name: id }))))),
    async tap(notification) {
      const stop = app.onReminderOpened(app.openReminder);
      await phone.use(() => notifier.open(notification));
      stop();
    },

    /** The ids of the items that show "Check due". */
    due() {
      const state = phone.state();
      return [...state.items.keys()].filter(id => isDue(state.items.get(id), state, state.now));
    },
    /** What an action schedules and cancels. */
    async changesBy(action: () => Promise<void>) {
      notifier.calls = [];
      await action();
      return notifier.calls
        .map(call => call.method)
        .filter(name => /schedule|cancel|takeDown/.test(name));
    },
  };
  await phone.launch();
  return phone;
}

/** With these items aging, and a reminder every 30 days. */
export async function remindingPhone(...ids: string[]) {
  const phone = await newPhone();
  await phone.add(...ids);
  await phone.use(app => app.setReminderInterval(30));
  await phone.use(app => app.setReminders(true));
  return phone;
}

export const boxes = (count: number, prefix = 'Box') =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);
