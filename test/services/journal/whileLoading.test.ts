import { readBackup } from '../../../src/services/backup/readBackup';
import { yieldToScreen } from '../../../src/shared/tasks';
import { CELLAR, CELLAR_WITH_ROUNDS, JOURNAL } from '../../support/cellar';
import { DAMAGE } from '../../support/damage';
import { createApp, launchOnPhone, phoneWith, relaunch } from '../../support/launch';
import { WRITING_COMMANDS } from './writingCommands';

// Two runs of one command must give a new reading the same id.
jest.mock('../../../src/services/ids', () => ({ newId: () => 'new-reading' }));

/** Launches as far as the first card. History, read at once, is held back until `finish`. */
async function launchToFirstCard(phone) {
  phone.restart();
  const repository = phone.createRepository();
  let release, app, loading;
  await new Promise(reached => {
    async function readHistory() {
      const history = repository.readHistory();
      await Promise.allSettled([history]);
      await new Promise(resolve => reached((release = resolve)));
      return history;
    }
    app = createApp({ ...repository, readHistory });
    loading = app.journal.load();
  });
  expect(app.state()).toMatchObject({ status: 'ready', historyLoaded: false });
  return { ...app, finish: () => release() ?? loading };
}

test.each(Object.entries(WRITING_COMMANDS))(
  '%s has the same result while history is loading as after',
  async (_, command) => {
    const loaded = await launchOnPhone(CELLAR_WITH_ROUNDS);
    await command(loaded.journal);
    await loaded.journal.syncReminders();

    const { phone } = await launchOnPhone(CELLAR_WITH_ROUNDS);
    const app = await launchToFirstCard(phone);
    const written = command(app.journal);
    // Lets a write that does not wait for history run to its end first.
    for (let seen; seen !== phone.statements.length; await yieldToScreen().then(yieldToScreen)) {
      seen = phone.statements.length;
    }
    await Promise.all([app.finish(), written]);
    await app.journal.syncReminders();
    expect(app.records()).toEqual(loaded.records());
    expect((await relaunch(phone)).records()).toEqual(loaded.records());
  },
);

test('the stepper and drafts do not wait for history', async () => {
  const { journal, state } = await launchToFirstCard(await phoneWith(CELLAR));
  await WRITING_COMMANDS.stepQuantity(journal);
  await WRITING_COMMANDS.keepDraft(journal);
  expect(state().items.get('reserva').quantity).toBe(6);
  expect(state().drafts.get('new').notes).toBe('A whole thought');
});

test('a backup saved while history is loading holds all of it', async () => {
  const { journal, files } = await launchToFirstCard(await phoneWith(CELLAR));
  await journal.saveBackup();
  expect((await readBackup(Buffer.from(files.saved[0].text))).records).toEqual(JOURNAL);
});

test('no write reaches a file whose damage the launch has not found yet', async () => {
  const phone = await phoneWith(CELLAR);
  const damaged = DAMAGE['a bad page of tastings'](phone);
  phone.putFile(damaged);
  const { journal, state, finish } = await launchToFirstCard(phone);
  await expect(journal.stepQuantity('reserva', 1)).rejects.toMatchObject({ fault: 'damaged' });
  await Promise.all([
    expect(journal.logHumidity('reserva', 66)).rejects.toThrow('malformed'),
    finish(),
  ]);
  await journal.syncReminders();
  expect(state().status).toBe('damaged');
  expect(phone.readFile().equals(damaged)).toBe(true);
});
