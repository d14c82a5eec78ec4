import { backupOf } from '../../../dev/sample/backup';
import { aForm, NOW, OTHER_JOURNAL, tastingInput, UNSAVED_ITEM } from '../../support/cellar';
import { itemFields, tastingFields } from '../../support/records';

const flavorTags = ['Leather', 'Honey'];

/** Each command that writes, as a call on the cellar that touches as many tables as it can. */
export const WRITING_COMMANDS = {
  addItem: journal => journal.addItem('toro', itemFields({ humidityPct: 66, flavorTags })),
  editItem: journal =>
    journal.editItem('reserva', { humidityPct: 66, stage: 'Opened', flavorTags }),
  moveItem: journal => journal.moveItem('reserva', 'Finished'),
  stepQuantity: journal => journal.stepQuantity('reserva', 1),
  deleteItem: journal => journal.deleteItem('reserva'),
  logHumidity: journal => journal.logHumidity('reserva', 66),
  deleteReading: journal => journal.deleteReading('reserva', 'r3'),
  logRound: journal => journal.logRound(null, 68, true),
  deleteRound: journal => journal.deleteRound('everywhere'),
  addTastingWithItem: journal =>
    journal.addTastingWithItem('gift', 'A gift', tastingFields({ flavorTags })),
  keepItemDraft: journal =>
    journal.keepItemDraft({ ...UNSAVED_ITEM, input: { name: 'A whole name' } }),
  importRecords: journal =>
    journal.importRecords({
      items: [{ ...itemFields({ humidityPct: 66, flavorTags }), id: 'imported' }],
      tastings: [{ ...tastingFields({ flavorTags }), itemId: 'imported' }],
    }),
  addTasting: journal => journal.addTasting(aForm('new'), tastingFields({ flavorTags }), true),
  editTasting: journal => journal.editTasting(aForm('edit', 'reserva', 't1'), { flavorTags }),
  deleteTasting: journal => journal.deleteTasting('reserva', 't1', true),
  keepDraft: journal => journal.keepDraft(aForm('new'), tastingInput({ notes: 'A whole thought' })),
  discardDraft: journal => journal.discardDraft('new'),
  setReminders: journal => journal.setReminders(false),
  setReminderInterval: journal => journal.setReminderInterval(90),
  markChecked: journal => journal.markChecked(['reserva', 'corona']),
  openReminder: journal =>
    journal.openReminder({ itemId: 'corona', notificationId: `corona@${NOW}` }),
  restore: journal => journal.restore(backupOf(OTHER_JOURNAL)),
  deleteAllData: journal => journal.deleteAllData(),
};
