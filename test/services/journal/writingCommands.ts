import { aForm, OTHER_JOURNAL, tastingInput } from '../../support/cellar';
import { itemFields, tastingFields } from '../../support/records';

const flavorTags = ['Leather', 'Honey'];

/** Each command that writes, as a call on the cellar that touches as many tables as it can. */
export const WRITING_COMMANDS = {
  addItem: journal => journal.addItem('toro', itemFields({ humidityPct: 66, flavorTags })),
  editItem: journal =>
    journal.editItem('reserva', { humidityPct: 66, stage: 'Opened', flavorTags }),
  stepQuantity: journal => journal.stepQuantity('reserva', 1),
  deleteItem: journal => journal.deleteItem('reserva'),
  logHumidity: journal => journal.logHumidity('reserva', 66),
  deleteReading: journal => journal.deleteReading('reserva', 'r3'),
  addTasting: journal => journal.addTasting(aForm('new'), tastingFields({ flavorTags }), true),
  editTasting: journal => journal.editTasting(aForm('edit', 'reserva', 't1'), { flavorTags }),
  deleteTasting: journal => journal.deleteTasting('reserva', 't1'),
  keepDraft: journal => journal.keepDraft(aForm('new'), tastingInput({ notes: 'A whole thought' })),
  discardDraft: journal => journal.discardDraft('new'),
  setReminders: journal => journal.setReminders(false),
  setReminderInterval: journal => journal.setReminderInterval(90),
  markChecked: journal => journal.markChecked(['reserva', 'corona']),
  openReminder: journal => journal.openReminder(journal.store.getState().reminders.get('corona')),
  restore: journal => journal.restore(OTHER_JOURNAL),
  deleteAllData: journal => journal.deleteAllData(),
};
