import { DAY, type Scenarios } from './user';

const TYPED = {
  Name: 'Reserva 52',
  Brand: 'Valle Hondo',
  Line: 'Serie Oscura',
  Vitola: 'Robusto',
  Factory: 'Fábrica San Telmo',
  Country: 'Nicaragua',
  'Production year': '2022',
  Wrapper: 'Maduro',
  Binder: 'Criollo',
  Quantity: '5',
  'Humidity %': '69.5',
  'Price each': '$12.50',
  Location: 'Desktop',
  Notes: 'Keep two for 2030.',
};
const NOTES = 'The pepper has gone quiet.\nDark chocolate 🍫';

export const mainJob: Scenarios = {
  async 'an item, its tasting and its reminder are all there after a restart'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type(TYPED);
    await user.pickDate('Purchase date', '2024-09-02');
    await user.tap('Mild-Medium', 'Cocoa', 'Pepper', 'Save');
    await user.tap('Add tasting', '4 stars', 'Medium', 'Cedar', 'Cream');
    await user.type({ Notes: NOTES });
    await user.tap('Save', 'Not now', 'Back', 'Settings', 'Aging reminders');
    await user.see('Next check: Mar 8, Reserva 52');

    await user.restart();
    await user.seeInARow(
      ...['Reserva 52', 'Aging', 'Valle Hondo · Serie Oscura · Robusto', '4.0', 'Nicaragua · 2022'],
      ...['Fábrica San Telmo', '5 in Desktop', '69.5%'],
    );
    await user.tap(/^Reserva 52/);
    await user.see('Bought Sep 2, 2024 · 2 years 4 months · $12.50 each', TYPED.Notes);
    await user.seeInARow('Jan 7, 2027', 'at 5 years', 'Cedar', 'Cream', 'Medium', NOTES);
    await user.see('1 · average 4.0');
    await user.tap('Edit');
    await user.seeValues(TYPED);
    await user.seeChosen('Aging', 'Mild-Medium', 'Cocoa', 'Pepper');
    await user.passTime(61 * DAY);
    await user.seeNotifications('Reserva 52: Due for a check. 2 years 6 months in the humidor.');
  },
};
