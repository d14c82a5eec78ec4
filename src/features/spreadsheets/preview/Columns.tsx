import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SheetTable } from '../../../shared/domain/sheetTable';
import { cleanLine } from '../../../shared/domain/text/clean';
import { dotted, formatCount, startOf } from '../../../shared/domain/text/format';
import { useTheme } from '../../../shared/theme/theme';
import { ActionCard } from '../../../shared/ui/ActionRow';
import { Divider } from '../../../shared/ui/Card';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { ListLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { Touch } from '../../../shared/ui/Touch';
import { FIELD_LABELS, meaningOf } from '../columns/headers';
import { FIELDS_OF, withTarget, type Layout, type Target } from '../columns/layout';

function targetLabel(target: Target): string {
  if (target === 'skip') return 'Skip';
  return FIELD_LABELS[target === 'noteLine' ? 'notes' : target];
}

interface Props {
  table: SheetTable;
  layout: Layout;
  leftovers: readonly number[];
  onChange: (layout: Layout) => void;
}

/** Each column with its first value, and the field that it goes to. */
export function Columns({ table, layout, leftovers, onChange }: Props): ReactElement {
  const { ask } = useFeedback();
  const { colors } = useTheme();

  async function choose(column: number): Promise<void> {
    const current = layout.targets[column];
    // Only a column that is headed as notes goes in without its header before each value.
    const isOwnNotes = meaningOf(table.headers[column])?.field === 'notes';
    const fields = FIELDS_OF[layout.kind].filter(field => field !== 'notes');
    const targets: Target[] = [isOwnNotes ? 'notes' : 'noteLine', 'skip', ...fields];
    const target = await ask({
      title: startOf(table.headers[column], 80),
      message: 'Where should this column go?',
      asChips: true,
      choices: targets.map(value => ({
        label: targetLabel(value),
        value,
        kind: value === current ? 'main' : 'other',
      })),
    });
    if (target) onChange(withTarget(layout, column, target));
  }

  function row(header: string, column: number): ReactElement {
    const target = layout.targets[column];
    const example = table.rows.find(({ cells }) => (cells[column] ?? '') !== '')?.cells[column];
    const misfits = target === 'noteLine' ? 0 : leftovers[column];
    const note = dotted(
      startOf(cleanLine(String(example ?? '')) ?? 'Empty', 40),
      misfits > 0 ? `${formatCount(misfits)} ${misfits === 1 ? 'goes' : 'go'} to Notes` : null,
    );
    return (
      <Fragment key={column}>
        {column > 0 && <Divider />}
        <Touch
          aria-label={`${header} goes to ${targetLabel(target)}`}
          accessibilityHint={note}
          onPress={() => choose(column)}
          style={styles.row}
        >
          <View style={styles.column}>
            <Text numberOfLines={2}>{header}</Text>
            <Text variant="detail" ink="muted">
              {note}
            </Text>
          </View>
          <Row gap={4}>
            <Text variant="strong" ink="primary">
              {targetLabel(target)}
            </Text>
            <Icon name="chevron-down" size={18} color={colors.primary} />
          </Row>
        </Touch>
      </Fragment>
    );
  }

  return (
    <>
      <ListLabel>Columns</ListLabel>
      <ActionCard>{table.headers.map(row)}</ActionCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 6,
  },
  column: { flexGrow: 1, flexBasis: 140, maxWidth: '100%' },
});
