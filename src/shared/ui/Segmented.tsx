import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, TOUCH, useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/type';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** Labels up to this long share the width equally. A longer one gets more. */
const SHORT_LABEL = 8;

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T | null;
  onChoose: (option: T) => void;
  labelOf?: (option: T) => string;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChoose,
  labelOf = String,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const { colors, textScale, narrow, crowded } = useTheme();
  const [plain, bold]: TextVariant[] =
    narrow && !crowded ? ['detail', 'detailStrong'] : ['body', 'strong'];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option === value;
        const text = labelOf(option);
        const share = !crowded && { flex: Math.max(text.length, SHORT_LABEL) };
        return (
          <Touch
            key={option}
            role="radio"
            aria-label={text}
            aria-checked={chosen}
            onPress={() => onChoose(option)}
            style={[styles.segment, share, index > 0 && styles.parted, chosen && styles.chosen]}
          >
            {chosen && <Icon name="check" size={16 * textScale} color={colors.text} />}
            <Text variant={chosen ? bold : plain}>{text}</Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, crowded }) => ({
  group: {
    flexDirection: crowded ? 'column' : 'row',
    borderRadius: TOUCH / 2 + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  segment: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 4,
  },
  parted: { [crowded ? 'borderTopWidth' : 'borderLeftWidth']: 1, borderColor: colors.outline },
  chosen: { backgroundColor: colors.primaryContainer },
}));
