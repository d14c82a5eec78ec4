import * as v from 'valibot';
import { newId } from '../../../services/ids';
import type { Additions } from '../../../services/journal/dataCommands';
import type { StoredState } from '../../../services/journal/state';
import { keysOf, pick } from '../../../shared/collections';
import { formatDay, type Day } from '../../../shared/domain/days';
import type { NewItem } from '../../../shared/domain/items/itemChanges';
import { BLANK_ITEM, NOT_IN_HUMIDOR } from '../../../shared/domain/items/itemFields';
import { firstSpelling, locationsOf } from '../../../shared/domain/items/locations';
import { BLANK_TASTING, TASTING_LABELS } from '../../../shared/domain/records/entries';
import { ITEM_FIELD_NAMES, type ItemFields } from '../../../shared/domain/records/item';
import { MAX_NOTES, nameText, optionalNotes } from '../../../shared/domain/records/limits';
import { allEntries } from '../../../shared/domain/records/records';
import type { SheetTable } from '../../../shared/domain/sheetTable';
import { fold } from '../../../shared/domain/text/fold';
import { formatCount } from '../../../shared/domain/text/format';
import { inSlices } from '../../../shared/tasks';
import { FIELDS_OF } from '../columns/layout';
import { createItemFinder, createPairing, IDENTITY, identityKey } from './identity';
import { readRows, type ImportChoices, type RowReading, type TableReading } from './readRows';

export interface RowRemark {
  /** As a spreadsheet shows it. */
  number: number;
  text: string;
}

export interface ImportPlan extends Omit<TableReading, 'rows'> {
  additions: Additions;
  leftOut: RowRemark[];
  /** The rows that the journal has already. They are among the additions only if asked for. */
  alreadyHere: RowRemark[];
}

/** What a list of tastings can say of a cigar besides its identity. */
const DESCRIPTION = ITEM_FIELD_NAMES.filter(
  field =>
    FIELDS_OF.Tastings.includes(field) &&
    !(field in TASTING_LABELS) &&
    !IDENTITY.some(each => each === field),
);

const NOTES_TOO_LONG = `would have notes of over ${formatCount(MAX_NOTES)} characters`;

function nameOf({ name, brand, line, vitola }: RowReading['values']): string | undefined {
  return [name, [line, vitola].filter(Boolean).join(' '), line, brand].find(each =>
    v.is(nameText, each),
  );
}

function tastingKey({ itemId, tastedOn, rating, notes }: Additions['tastings'][number]): string {
  return [itemId, tastedOn, rating, notes].join('\n');
}

/** Works out all that an import would add. It writes nothing. */
export async function planImport(
  table: SheetTable,
  choices: ImportChoices & { addAnyway?: boolean },
  stored: Pick<StoredState, 'items' | 'tastings'>,
  today: Day,
): Promise<ImportPlan> {
  const { rows, ...reading } = await readRows(table, choices, today);
  const plan: ImportPlan = {
    ...reading,
    additions: { items: [], tastings: [] },
    leftOut: [],
    alreadyHere: [],
  };
  const ofItems = choices.kind === 'Items';
  const locations = locationsOf(stored.items.values());
  const finder = createItemFinder(
    ofItems ? [] : stored.items.values(),
    IDENTITY.filter(field => choices.targets.includes(field)),
  );
  const isStored = createPairing(
    ofItems
      ? Array.from(stored.items.values(), item => identityKey(item))
      : allEntries(stored.tastings).map(tastingKey),
  );

  function addItem(fields: ItemFields): NewItem {
    const item = { ...fields, id: newId(), location: firstSpelling(locations, fields.location) };
    plan.additions.items.push(item);
    return item;
  }

  // Each of these two answers why its row is left out, if it is.

  function planItem({ number, values, notes }: RowReading, name: string): string | undefined {
    const stage = values.stage ?? (values.quantity === 0 ? 'Finished' : BLANK_ITEM.stage);
    const item = { ...BLANK_ITEM, ...values, name, stage, notes: notes() };
    if (!v.is(optionalNotes, item.notes)) return NOTES_TOO_LONG;
    const here = isStored(identityKey(item));
    if (here) plan.alreadyHere.push({ number, text: name });
    if (!here || choices.addAnyway) addItem(item);
    return undefined;
  }

  function planTasting({ number, values, notes }: RowReading, name: string): string | undefined {
    const { tastedOn } = values;
    if (!tastedOn) return 'has no usable date';
    const described = pick({ ...BLANK_ITEM, ...values, name }, [...IDENTITY, ...DESCRIPTION]);
    const cigar = { ...BLANK_ITEM, ...described, ...NOT_IN_HUMIDOR };
    const tastingOf = (item: NewItem): Additions['tastings'][number] => ({
      ...pick({ ...BLANK_TASTING, ...values, tastedOn }, keysOf(TASTING_LABELS)),
      itemId: item.id,
      // An import changes no stored item, so what the row says differently stays with the tasting.
      notes: notes(
        DESCRIPTION.filter(
          field => cigar[field] && fold(String(cigar[field])) !== fold(String(item[field] ?? '')),
        ),
      ),
    });

    const candidates = finder.candidates(cigar, tastedOn);
    const owner = candidates.find(
      item => stored.items.has(item.id) && isStored(tastingKey(tastingOf(item))),
    );
    const tasting = tastingOf(owner ?? candidates[0] ?? { ...cigar, id: '' });
    if (!v.is(optionalNotes, tasting.notes)) return NOTES_TOO_LONG;
    if (owner) plan.alreadyHere.push({ number, text: `${name}, ${formatDay(tastedOn)}` });
    if (candidates.length === 0) {
      const item = addItem(cigar);
      finder.add(item);
      tasting.itemId = item.id;
    }
    if (!owner || choices.addAnyway) plan.additions.tastings.push(tasting);
    return undefined;
  }

  await inSlices(rows, row => {
    const name = nameOf(row.values);
    const cause = name ? (ofItems ? planItem : planTasting)(row, name) : 'has no name';
    if (cause) plan.leftOut.push({ number: row.number, text: cause });
  });
  return plan;
}
