import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatCount } from '../../../shared/domain/text/format';
import { Badge } from '../../../shared/ui/Badge';
import { Row } from '../../../shared/ui/Row';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { Text } from '../../../shared/ui/Text';
import { TextButton } from '../../../shared/ui/TextButton';
import type { ImportPlan, RowRemark } from '../plan/planImport';

const ROWS_SHOWN = 5;

/** A file can have thousands of rows to list, so each is a row of the preview's list. */
export type SkippedLine =
  { kind: 'leftOut' | 'alreadyHere' | 'more'; count: number } | { kind: 'row'; text: string };

export function skippedLines(
  { leftOut, alreadyHere }: ImportPlan,
  showAll: boolean,
): SkippedLine[] {
  function section(
    kind: 'leftOut' | 'alreadyHere',
    remarks: RowRemark[],
    joint: string,
  ): SkippedLine[] {
    const count = remarks.length;
    const lines: SkippedLine[] = count > 0 ? [{ kind, count }] : [];
    for (const { number, text } of showAll ? remarks : remarks.slice(0, ROWS_SHOWN)) {
      lines.push({ kind: 'row', text: `Row ${formatCount(number)}${joint}${text}` });
    }
    return showAll || count <= ROWS_SHOWN ? lines : [...lines, { kind: 'more', count }];
  }
  return section('leftOut', leftOut, ' ').concat(section('alreadyHere', alreadyHere, ': '));
}

interface Props {
  line: SkippedLine;
  addAnyway: boolean;
  onAddAnyway: (on: boolean) => void;
  onShowAll: () => void;
}

export function SkippedRow({ line, addAnyway, onAddAnyway, onShowAll }: Props): ReactElement {
  if (line.kind === 'row') {
    return (
      <Text variant="detail" ink="muted" style={styles.row}>
        {line.text}
      </Text>
    );
  }
  if (line.kind === 'more')
    return <TextButton label={`Show all ${formatCount(line.count)}`} onPress={onShowAll} />;
  const rows = countOf(line.count, 'row');
  return line.kind === 'leftOut' ? (
    <Row style={styles.heading}>
      <Badge label={`${rows} left out`} tone="warning" icon="alert-outline" />
    </Row>
  ) : (
    <View style={styles.heading}>
      <Row>
        <Badge label={`${rows} already here`} tone="Finished" icon="check" />
      </Row>
      <SwitchRow label="Add them anyway" on={addAnyway} onChange={onAddAnyway} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 4 }, row: { paddingBottom: 4 } });
