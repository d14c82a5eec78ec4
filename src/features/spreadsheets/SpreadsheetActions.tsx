import type { ReactElement } from 'react';
import { savedMessage } from '../../services/files/files';
import { useJournal } from '../../services/journal/context';
import { ActionCard, ActionRow } from '../../shared/ui/ActionRow';
import { Divider } from '../../shared/ui/Card';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { loadSpreadsheets } from './load';
import { useImport } from './useImport';

/** The part of Settings that brings a list in or takes one out. */
export function SpreadsheetActions(): ReactElement {
  const journal = useJournal();
  const { attempt, showProgress, toast } = useFeedback();

  async function exportAll(what: 'items' | 'tastings'): Promise<void> {
    const saving = showProgress(`Exporting ${what}`, async () => {
      const { itemsCsv, tastingsCsv } = await loadSpreadsheets();
      const text = (what === 'items' ? itemsCsv : tastingsCsv)(await journal.wholeState());
      return journal.files.save(`slowleaf-${what}-${journal.today()}.csv`, text, 'text/csv');
    });
    const file = (await attempt(saving, `Couldn't export the ${what}`))?.result;
    if (file) toast(savedMessage('Spreadsheet', file));
  }

  return (
    <ActionCard>
      <ActionRow label="Import a spreadsheet" icon="table-arrow-left" onPress={useImport()} />
      <Divider />
      <ActionRow label="Export items" icon="table-arrow-right" onPress={() => exportAll('items')} />
      <Divider />
      <ActionRow
        label="Export tastings"
        icon="table-arrow-right"
        onPress={() => exportAll('tastings')}
      />
    </ActionCard>
  );
}
