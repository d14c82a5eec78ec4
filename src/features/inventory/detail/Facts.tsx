import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../shared/domain/records/item';
import { strengthLabel } from '../../../shared/domain/text/format';
import { TagBadges } from '../../../shared/ui/Badge';
import { Card, Divider } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';

interface GroupProps {
  title: string;
  facts: Record<string, string | number | null>;
  children?: ReactNode;
}

function Group({ title, facts, children }: GroupProps): ReactElement {
  const known = Object.entries(facts).filter(([, value]) => value !== null);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {known.length > 0 && (
        <Row wrap gap={28} style={styles.facts}>
          {known.map(([label, value]) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="detail" ink="muted">
                {label}
              </Text>
              <Text variant="strong">{value}</Text>
            </View>
          ))}
        </Row>
      )}
      {children}
      {known.length === 0 && !children && <Text ink="muted">Not recorded</Text>}
    </>
  );
}

/** What the cigar is: its origin and composition. */
export function Facts({ item }: { item: Item }): ReactElement {
  const strength = item.strength && strengthLabel(item.strength);
  return (
    <Card>
      <Group
        title="Origin"
        facts={{ Country: item.country, Year: item.productionYear, Factory: item.factory }}
      />
      <Divider />
      <Group
        title="Composition"
        facts={{ Wrapper: item.wrapper, Binder: item.binder, Strength: strength }}
      >
        {item.flavorTags.length > 0 && <TagBadges tags={item.flavorTags} />}
      </Group>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', marginTop: -4 },
  fact: { maxWidth: '100%' },
});
