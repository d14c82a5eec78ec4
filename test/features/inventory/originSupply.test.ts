import fc from 'fast-check';
import { createOriginSupply } from '../../../src/features/inventory/form/originSupply';
import { itemInput } from '../../../src/shared/domain/input/itemForm';
import { sameCigar } from '../../../src/shared/domain/items/itemFields';
import { anItem } from '../../support/records';

const ORIGINS = {
  'Padrón/Dámaso': { factory: 'Cubanica', country: 'Nicaragua' },
  'Padrón/Serie 1926': { factory: 'Danlí', country: 'Honduras' },
  'Oliva/Dámaso': { factory: null, country: 'Peru' },
  // Without a line nothing is known, unless this very box is copied.
  'Oliva/': { factory: 'Tabolisa', country: 'Cuba' },
};
const earlier = Object.entries(ORIGINS).map(([maker, origin]) => {
  const [brand, line] = maker.split('/');
  return anItem({ brand, line: line || null, ...origin });
});

const SPELLINGS = [
  text => text,
  text => text.toUpperCase(),
  text => ` ${text} `,
  text => text.replace(/[áó]/, letter => letter.normalize('NFD')[0]),
];
const typing = (field, ...meant) =>
  fc.record({
    field: fc.constant(field),
    meant: fc.constantFrom(...meant),
    spell: fc.constantFrom(...SPELLINGS),
  });

// A suggestion sets a whole value, and clearing sets an empty one, just as these do.
const anyEdit = fc.oneof(
  { weight: 4, arbitrary: typing('brand', 'Padrón', 'Padr', 'Oliva', '') },
  { weight: 4, arbitrary: typing('line', 'Dámaso', 'Serie 1926', 'Serie', '') },
  { weight: 1, arbitrary: typing('factory', 'El Roble', 'Cubanica', '') },
  { weight: 1, arbitrary: typing('country', 'Mexico', 'Nicaragua', '') },
);

test('a supplied origin always agrees with the brand and line, and a typed one is never replaced', () => {
  const holds = fc.property(
    fc.constantFrom(undefined, ...earlier),
    fc.array(anyEdit, { maxLength: 25, size: 'max' }),
    (like, edits) => {
      const values = itemInput(like && sameCigar(like));
      const maker = { brand: values.brand, line: values.line };
      const typed = {};
      const supply = createOriginSupply(values, { earlier, like, ownOrigin: [] });

      for (const { field, meant, spell } of edits) {
        if (field in maker) maker[field] = meant;
        else if (spell(meant) !== values[field]) typed[field] = spell(meant);
        values[field] = spell(meant);
        Object.assign(values, supply.follow({ ...values }));

        const isCopy = like && like.brand === maker.brand && (like.line ?? '') === maker.line;
        const known = (maker.line || isCopy) && ORIGINS[`${maker.brand}/${maker.line}`];
        expect(values).toMatchObject({
          factory: known?.factory ?? '',
          country: known?.country ?? '',
          ...typed,
        });
      }
    },
  );
  fc.assert(holds, { seed: 15, numRuns: 500 });
});
