import { anItem, aReading } from '../support/records';
import { CARDS, DAY, type Scenarios } from './user';

const RESERVA = /^Reserva 52/;
const ORIGIN = {
  brand: 'Valle Hondo',
  line: 'Serie Oscura',
  factory: 'Fábrica San Telmo',
  country: 'Nicaragua',
};
const full = () => ({
  items: [
    anItem({
      ...ORIGIN,
      id: 'item',
      productionYear: 2019,
      wrapper: 'Maduro',
      binder: 'Criollo',
      humidityPct: 69,
      quantity: 7,
      purchaseDate: '2024-09-02',
      stage: 'Opened',
      strength: 'Medium',
      flavorTags: ['Cocoa', 'Cedar'],
    }),
  ],
  readings: [aReading()],
});

export const itemForm: Scenarios = {
  async 'a blocked save shows every error at once, and cuts nothing'(user) {
    await user.start();
    await user.tap('Add item');
    const typed = { Brand: 'x'.repeat(81), 'Production year': '19', Quantity: '1e2' };
    await user.type({ ...typed, 'Humidity %': '69.55' });
    await user.pickDate('Purchase date', '2027-01-08');
    await user.tap('Save');
    await user.see(
      'Enter a name',
      'Too long: 81 of 80 characters',
      'Use a year from 1900 to 2027',
      'Use a whole number from 0 to 999',
      'Use at most one decimal place',
      "The date can't be in the future",
    );
    await user.seeValues(typed);
  },

  async 'untidy typing is saved tidily, and 0% is a reading'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type({ Name: "  100% O'Hara_ ", Quantity: ' 12 ', 'Humidity %': ' 69,5 % ' });
    await user.tap('Save', 'Back', "100% O'Hara_, Aging, 12 on hand, humidity 69.5%", 'Edit');
    await user.type({ 'Humidity %': '0' });
    await user.tap('Save', 'Back');
    await user.see('0% low');
  },

  async 'today is read at the save, not at the launch'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type({ Name: 'Corona' });
    await user.passTime(DAY);
    await user.pickDate('Purchase date', '2027-01-08');
    await user.tap('Save');
    await user.see('Bought Jan 8, 2027 · Less than a day');
    await user.seeNo('Origin', 'Composition');
  },

  async 'earlier values are suggested, most used first, whatever the case and accents'(user) {
    const factories = ['La Fabrique', 'Fábrica San Telmo', 'Fábrica San Telmo', 'El Roble'];
    await user.start({ items: factories.map(factory => anItem({ factory })) });
    await user.tap('Add item');
    await user.type({ Factory: 'FABRI' });
    await user.seeList(/bri|Roble/, ['Fábrica San Telmo', 'La Fabrique']);
    await user.tap('Fábrica San Telmo');
    await user.type({ Country: 'dom' });
    await user.tap('Dominican Republic');
    await user.seeValues({ Factory: 'Fábrica San Telmo', Country: 'Dominican Republic' });
  },

  async 'a known brand and line fill what is empty, and a brand alone fills nothing'(user) {
    await user.start(full());
    await user.tap('Add item');
    await user.type({ Country: 'Honduras', Brand: 'valle hondo' });
    await user.seeValues({ Factory: '' });
    await user.type({ Line: 'serie oscura' });
    await user.seeValues({ Factory: ORIGIN.factory, Country: 'Honduras' });
    await user.see('Filled in from Reserva 52');
    await user.type({ Line: 'serie oscura II' });
    await user.seeValues({ Factory: '', Country: 'Honduras' });
    await user.seeNo(/^Filled in/);
  },

  async 'Add another like this copies the cigar, not the box'(user) {
    await user.start(full());
    await user.tap(RESERVA, 'Add another like this');
    await user.seeValues({
      ...{ Name: 'Reserva 52', Brand: ORIGIN.brand, Line: ORIGIN.line },
      ...{ Factory: ORIGIN.factory, Country: ORIGIN.country, Wrapper: 'Maduro', Binder: 'Criollo' },
      ...{ 'Production year': '', Quantity: '1', 'Humidity %': '' },
    });
    await user.seeChosen('Aging', 'Medium', 'Cocoa', 'Cedar');
    await user.seeNo('Clear date');
    await user.tap('Save');
    await user.see('No readings yet', 'Added as another item');
    await user.tap('Add another like this');
    await user.see('New item');
    await user.seeNo('Added as another item');
    await user.tap('Cancel', 'Back');
    await user.see('2 items · 8 cigars');
  },

  async 'editing one field leaves the rest, and the purchase date can be cleared'(user) {
    await user.start(full());
    await user.tap(RESERVA, 'Edit', 'Clear date');
    await user.type({ 'Humidity %': '' });
    await user.see('A new value adds a reading. Left blank, the readings stay');
    await user.tap('Save');
    await user.seeInARow(
      ...['Origin', 'Country', 'Nicaragua', 'Year', '2019', 'Factory', ORIGIN.factory],
      ...['Composition', 'Wrapper', 'Maduro', 'Binder', 'Criollo', 'Strength', 'Medium'],
      ...['Cocoa', 'Cedar', 'Add another like this', 'On hand', '7', '69%', '1 reading'],
    );
  },

  async 'a copied origin follows the brand and line, and a cleared one stays clear'(user) {
    await user.start(full());
    await user.tap(RESERVA, 'Add another like this');
    await user.see('Filled in from Reserva 52');
    await user.type({ Brand: 'Tres Lomas' });
    await user.seeValues({ Factory: '', Country: '' });
    await user.type({ Brand: 'VALLE HONDO', Factory: '', Line: 'Serie Oscura ' });
    await user.seeValues({ Factory: '', Country: 'Nicaragua' });
  },

  async 'an edit supplies no origin'(user) {
    const bare = anItem({ name: 'Corona', brand: 'valle hondo', line: ORIGIN.line });
    await user.start({ items: [anItem(ORIGIN), bare] });
    await user.tap(/^Corona/, 'Edit');
    await user.type({ Line: 'Serie', Brand: ORIGIN.brand });
    await user.type({ Line: ORIGIN.line });
    await user.seeValues({ Factory: '', Country: '' });
  },

  async 'Save and add another keeps the location and purchase date, and names what it saved'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type({
      Name: 'Corona',
      'Production year': '2026',
      Location: 'Cabinet',
      'Humidity %': '96',
    });
    await user.pickDate('Purchase date', '2025-12-12');
    await user.see('This is before the production year, 2026', /^96% is high/);
    await user.tap('Save and add another');
    await user.see('Saved Corona', 'Clear date');
    await user.seeValues({
      Name: '',
      'Production year': '',
      Location: 'Cabinet',
      'Humidity %': '',
    });
    await user.tap('Cancel');
    await user.seeList(CARDS, ['Corona']);
  },

  async 'the stage rules hold in the form'(user) {
    await user.start(full());
    await user.tap(RESERVA, 'Edit', 'Aging', 'Save', 'Keep Opened');
    await user.type({ Quantity: '0' });
    await user.tap('Save', 'Mark Aging', 'Mark Finished');
    await user.seeChosen('Finished');
  },

  async 'Cancel asks only when there are changes'(user) {
    await user.start();
    await user.tap('Add item', 'Cocoa', 'Cancel', 'Keep editing');
    await user.seeChosen('Aging', 'Cocoa');
    await user.tap('Cocoa', 'Cancel');
    await user.see('Your humidor is empty');
  },

  async 'a failed save keeps the form, and a double tap then gives one item'(user) {
    await user.start();
    await user.tap('Add item', 'Cedar');
    await user.type({ Name: 'Corona', 'Humidity %': '70' });
    await user.failWrites(true);
    await user.tap('Save');
    await user.see("Couldn't save");
    await user.seeValues({ Name: 'Corona', 'Humidity %': '70' });
    await user.failWrites(false);
    await user.tapQuickly('Save', 2);
    await user.see('1 reading', 'Cedar');
    await user.seeNo("Couldn't save");
    await user.restart();
    await user.seeList(CARDS, ['Corona']);
  },
};
