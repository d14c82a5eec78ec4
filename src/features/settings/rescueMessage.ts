import type { RescueReport } from '../../services/repository/repair';
import { holdings } from '../../shared/domain/records/records';
import { countOf } from '../../shared/domain/text/format';

export function rescueMessage(report: RescueReport): string {
  const { records, complete, recoveredItems, resetValues, droppedReadings } = report;
  const kept = holdings(records);
  const lines = [
    kept
      ? `Slowleaf kept ${kept}.`
      : 'Nothing could be read. If you have a backup, restore it now.',
    kept &&
      !complete &&
      "Part of the file couldn't be read, so some entries or tags may be missing.",
    recoveredItems > 0 &&
      `${countOf(recoveredItems, 'item')} lost a name. Search for "Recovered item" to find them.`,
    resetValues > 0 && `It reset ${countOf(resetValues, 'damaged value')}.`,
    droppedReadings > 0 && `It left out ${countOf(droppedReadings, 'damaged reading')}.`,
    'The damaged file is kept until you delete all data.',
  ];
  return lines.filter(Boolean).join('\n');
}
