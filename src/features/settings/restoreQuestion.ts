import type { Backup } from '../../services/backup/format';
import { dayOf, formatDay, type Instant } from '../../shared/domain/days';
import { holdings, type Records } from '../../shared/domain/records/records';
import { formatCount } from '../../shared/domain/text/format';

function entriesSince({ items, tastings, readings, rounds }: Records, time: Instant): number {
  const created = [...items, ...tastings].filter(({ createdAt }) => createdAt > time);
  const recorded = [...readings, ...rounds].filter(({ recordedAt }) => recordedAt > time);
  return created.length + recorded.length;
}

function consequence(here: Records | 'damaged', savedAt: Instant | null): string {
  if (here === 'damaged') return 'It will replace the damaged journal, whose file is kept aside.';
  const held = holdings(here);
  if (!held) return 'Your humidor is empty, so nothing will be lost.';
  const replaced = `It will replace the ${held} on this device.`;
  if (savedAt === null) return replaced;
  const count = entriesSince(here, savedAt);
  const newer =
    count > 1 ? `${formatCount(count)} entries here are` : `${count || 'No'} entry here is`;
  return `${replaced} ${newer} newer than it.`;
}

/** Names the backup, and says what restoring it over the records `here` would do. */
export function restoreMessage(
  fileName: string,
  { records, savedAt }: Backup,
  here: Records | 'damaged',
): string {
  const saved = savedAt === null ? '' : `, saved ${formatDay(dayOf(savedAt))}`;
  const held = holdings(records) || 'no items';
  return `${fileName}${saved}.\nIt holds ${held}. ${consequence(here, savedAt)}`;
}
