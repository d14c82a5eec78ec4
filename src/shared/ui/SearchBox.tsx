import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { makeStyles, RADIUS, TOUCH, useTheme } from '../theme/theme';
import { TextBox } from './form/TextBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'autoCapitalize'> {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ query, onChange, ...props }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap={0} style={[styles.box, focused && styles.focused]}>
      <View style={styles.glass}>
        <Icon name="magnify" size={22} color={colors.muted} />
      </View>
      <TextBox
        aria-label="Search"
        placeholder="Search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        value={query}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton label="Clear search" icon="close" look="faint" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH, paddingLeft: 42, paddingVertical: 4 },
}));
