import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '../../../services/journal/context';
import type { Additions } from '../../../services/journal/dataCommands';
import type { SheetTable } from '../../../shared/domain/sheetTable';
import type { ScreenProps } from '../../../shared/navigation';
import { Button } from '../../../shared/ui/Button';
import { Loading } from '../../../shared/ui/EmptyState';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { RemarkLine } from '../../../shared/ui/form/FieldFrame';
import { TopBar } from '../../../shared/ui/headers';
import { List } from '../../../shared/ui/List';
import { Screen } from '../../../shared/ui/Screen';
import { Segmented } from '../../../shared/ui/Segmented';
import { meaningOf } from '../columns/headers';
import { guessLayout, KINDS, type Kind } from '../columns/layout';
import { planImport, type ImportPlan } from '../plan/planImport';
import type { ImportChoices } from '../plan/readRows';
import { Columns } from './Columns';
import { FirstRecords } from './FirstRecords';
import { ChipQuestion, Questions } from './Questions';
import { skippedLines, SkippedRow } from './SkippedRows';

/** The sheet that is being imported, and how. */
type Request = ImportChoices & { table: SheetTable; addAnyway?: boolean };

const requestFor = (table: SheetTable, kind?: Kind): Request => ({
  table,
  ...guessLayout(table, kind),
});

/** The latest plan that is ready, with the request that it answers. */
function usePlan(request: Request): { plan: ImportPlan; answers: Request } | undefined {
  const journal = useJournal();
  const [planned, setPlanned] = useState<{ plan: ImportPlan; answers: Request }>();
  useEffect(() => {
    let wanted = true;
    journal
      .wholeState()
      .then(state => planImport(request.table, request, state, journal.today()))
      .then(
        plan => wanted && setPlanned({ plan, answers: request }),
        // Only a bug fails here. Thrown while drawing, it gets the screen that a crash does.
        (error: unknown) =>
          setPlanned(() => {
            throw error;
          }),
      );
    return () => {
      wanted = false;
    };
  }, [journal, request]);
  return planned;
}

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { fileName, tables } = route.params;
  const journal = useJournal();
  const { attempt, showProgress } = useFeedback();
  const [request, setRequest] = useState(() =>
    requestFor(tables.find(({ headers }) => headers.some(meaningOf)) ?? tables[0]),
  );
  const [showAll, setShowAll] = useState(false);
  const { plan, answers } = usePlan(request) ?? {};
  const answer = (given: Partial<Request>): void => setRequest({ ...request, ...given });

  const waiting = plan?.unsettledDate !== undefined && !answers?.dateOrder;
  const lines = useMemo(
    () => (plan && !waiting ? skippedLines(plan, showAll) : []),
    [plan, waiting, showAll],
  );
  const additions = answers === request && !waiting ? plan?.additions : undefined;

  async function add(all: Additions): Promise<void> {
    const adding = showProgress('Importing', onProgress => journal.importRecords(all, onProgress));
    if (!(await attempt(adding, "Couldn't import. Nothing was added."))) return;
    navigation.popTo('Tabs', { screen: all.tastings.length > 0 ? 'Timeline' : 'Inventory' });
  }

  const top = (
    <>
      <View style={styles.kind}>
        <Segmented
          label="The rows are"
          options={KINDS}
          value={request.kind}
          onChoose={kind => kind !== request.kind && setRequest(requestFor(request.table, kind))}
        />
      </View>
      {tables.length > 1 && (
        <ChipQuestion
          label="Sheet"
          options={tables}
          value={request.table}
          labelOf={table => table.name}
          onChoose={table => table !== request.table && setRequest(requestFor(table))}
        />
      )}
      {plan && <Questions plan={plan} choices={request} onAnswer={answer} />}
      {plan && !waiting && <FirstRecords {...plan.additions} />}
    </>
  );
  const footer = (
    <>
      {waiting && <RemarkLine ink="warning" text="Choose the order of the dates first." />}
      <Button
        label="Import"
        disabled={!additions || additions.items.length + additions.tastings.length === 0}
        onPress={() => additions && add(additions)}
      />
    </>
  );
  return (
    <Screen isForm footer={footer}>
      <TopBar exit="Cancel" title="Import a spreadsheet" subtitle={fileName} />
      {plan ? (
        <List
          data={lines}
          getItemType={line => line.kind}
          renderItem={({ item: line }) => (
            <SkippedRow
              line={line}
              addAnyway={!!request.addAnyway}
              onAddAnyway={addAnyway => answer({ addAnyway })}
              onShowAll={() => setShowAll(true)}
            />
          )}
          ListHeaderComponent={top}
          ListFooterComponentStyle={lines.length > 0 && styles.afterLines}
          ListFooterComponent={
            <Columns
              table={request.table}
              layout={request}
              leftovers={plan.leftovers}
              onChange={answer}
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ kind: { marginBottom: 12 }, afterLines: { marginTop: 12 } });
