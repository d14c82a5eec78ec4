import { itemFields, tastingFields } from '../records';
import { aForm, OTHER_JOURNAL, tastingInput } from './cellar';

const flavorTags = ['Leather', 'Honey'];

/** Each command that writes, as a call on the cellar that touches as many tables as it can. */
export const WRITING_COMMANDS = {
  addItem: humidor => humidor.addItem('toro', itemFields({ humidityPct: 66, flavorTags })),
  editItem: humidor =>
    humidor.editItem('reserva', { humidityPct: 66, stage: 'Opened', flavorTags }),
  stepQuantity: humidor => humidor.stepQuantity('reserva', 1),
  deleteItem: humidor => humidor.deleteItem('reserva'),
  logHumidity: humidor => humidor.logHumidity('reserva', 66),
  deleteReading: humidor => humidor.deleteReading('reserva', 'r3'),
  addTasting: humidor => humidor.addTasting(aForm('new'), tastingFields({ flavorTags }), true),
  editTasting: humidor => humidor.editTasting(aForm('edit', 'reserva', 't1'), { flavorTags }),
  deleteTasting: humidor => humidor.deleteTasting('reserva', 't1'),
  keepDraft: humidor => humidor.keepDraft(aForm('new'), tastingInput({ notes: 'A whole thought' })),
  discardDraft: humidor => humidor.discardDraft('new'),
  setReminders: humidor => humidor.setReminders(false),
  setReminderInterval: humidor => humidor.setReminderInterval(90),
  markChecked: humidor => humidor.markChecked(['reserva', 'corona']),
  openReminder: humidor => humidor.openReminder(humidor.store.getState().reminders.get('corona')),
  restore: humidor => humidor.restore(OTHER_JOURNAL),
  deleteAllData: humidor => humidor.deleteAllData(),
};
