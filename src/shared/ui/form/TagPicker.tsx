import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FLAVOR_CATEGORIES, inTagOrder, type FlavorTag } from '../../domain/records/flavors';
import { EDGE, makeStyles, TOUCH } from '../../theme/theme';
import { Chip } from '../Chip';
import { Text } from '../Text';

const GAP = 6;
/** From this screen width on, the tags line up in four columns. */
const GRID_WIDTH = 360;

interface Props {
  value: readonly FlavorTag[];
  onChange: (tags: FlavorTag[]) => void;
}

/** All 20 tags by category, each always in the same place, so that the thumb learns them. */
export function TagPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const toggle = (tag: FlavorTag): void =>
    onChange(
      value.includes(tag) ? value.filter(other => other !== tag) : inTagOrder([...value, tag]),
    );

  return (
    <View style={styles.categories}>
      {FLAVOR_CATEGORIES.map(({ id, label, tags }) => (
        <View key={id} role="group" aria-label={label}>
          <Text variant="detail" ink="muted">
            {label}
          </Text>
          <View style={styles.tags}>
            {tags.map(tag => (
              <Chip
                key={tag}
                role="checkbox"
                snug
                label={tag}
                selected={value.includes(tag)}
                onPress={() => toggle(tag)}
                style={styles.tag}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ width }) => ({
  categories: { gap: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  tag: { minWidth: width < GRID_WIDTH ? TOUCH : Math.floor((width - 2 * EDGE - 3 * GAP - 1) / 4) },
}));
