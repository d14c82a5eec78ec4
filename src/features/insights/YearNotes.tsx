import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../shared/domain/days';
import type { Tasting } from '../../shared/domain/records/entries';
import { formatCount } from '../../shared/domain/text/format';
import { Card } from '../../shared/ui/Card';
import { Row } from '../../shared/ui/Row';
import { ListLabel } from '../../shared/ui/SectionLabel';
import { Stars } from '../../shared/ui/Stars';
import { Text } from '../../shared/ui/Text';
import { TextButton } from '../../shared/ui/TextButton';
import type { YearSummary } from './yearComparison';

/** A year can have hundreds of notes, so each is a row of the list. */
export type NotesRow = { id: string } & (
  | { kind: 'year'; year: number }
  | { kind: 'note'; tasting: Tasting }
  | { kind: 'more'; year: number; count: number; expanded: boolean }
);

/** Each year's latest notes, or all of them for the years that are `expanded`. */
export function notesRows(years: readonly YearSummary[], expanded: readonly number[]): NotesRow[] {
  return years.flatMap(({ year, noted }) => {
    const [count, open] = [noted.length, expanded.includes(year)];
    const rows: NotesRow[] = count > 0 ? [{ id: `notes ${year}`, kind: 'year', year }] : [];
    for (const tasting of open ? noted : noted.slice(0, 1)) {
      rows.push({ id: tasting.id, kind: 'note', tasting });
    }
    if (count > 1) rows.push({ id: `more ${year}`, kind: 'more', year, count, expanded: open });
    return rows;
  });
}

export function YearNotesRow({
  row,
  onToggle,
}: {
  row: NotesRow;
  onToggle: (year: number) => unknown;
}): ReactElement {
  if (row.kind === 'year') return <ListLabel>{`Notes from ${row.year}`}</ListLabel>;
  if (row.kind === 'more') {
    const label = row.expanded ? 'Show fewer' : `Show all ${formatCount(row.count)}`;
    return (
      <View style={styles.more}>
        <TextButton
          label={`${label} from ${row.year}`}
          aria-expanded={row.expanded}
          onPress={() => onToggle(row.year)}
        />
      </View>
    );
  }
  return (
    <Card>
      <Row wrap spread>
        <Text variant="detailStrong">{formatDay(row.tasting.tastedOn, 'MMM D')}</Text>
        <Stars rating={row.tasting.rating} />
      </Row>
      <Text>{row.tasting.notes}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ more: { marginTop: -12 } });
