import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../shared/domain/records/item';
import { strengthLabel } from '../../../shared/domain/records/labels';
import { TagBadges } from '../../../shared/ui/Badge';
import { Card, Divider } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { TextButton } from '../../../shared/ui/TextButton';
import { useOpenItemForm } from '../form/useOpenItemForm';

interface GroupProps {
  title: string;
  facts: Record<string, string | number | null>;
  children?: ReactNode;
}

function Group({ title, facts, children }: GroupProps): ReactElement | null {
  const known = Object.entries(facts).filter(([, value]) => value);
  if (known.length === 0 && !children) return null;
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
      <Divider />
    </>
  );
}

/** What the cigar is: its origin, composition and notes. A part with nothing set takes no room. */
export function Facts({ item }: { item: Item }): ReactElement {
  const openItemForm = useOpenItemForm();
  const strength = item.strength && strengthLabel(item.strength);
  return (
    <Card>
      <Group
        title="Origin"
        facts={{ Country: item.country, Year: item.productionYear, Factory: item.factory }}
      />
      <Group
        title="Composition"
        facts={{ Wrapper: item.wrapper, Binder: item.binder, Strength: strength }}
      >
        {item.flavorTags.length > 0 && <TagBadges tags={item.flavorTags} />}
      </Group>
      {!!item.notes && (
        <>
          <Text>{item.notes}</Text>
          <Divider />
        </>
      )}
      <View style={styles.action}>
        <TextButton
          label="Add another like this"
          icon="plus-box-multiple-outline"
          onPress={() => openItemForm(item.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', marginTop: -4 },
  action: { marginVertical: -8 },
  fact: { maxWidth: '100%' },
});
