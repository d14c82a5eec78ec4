import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS } from '../../theme/theme';
import { spoken } from '../spoken';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

const INSET = 12;

export const fieldHeight = (textScale: number): number => 16 + 36 * textScale;

/** The padding that keeps a field's value clear of its frame and label. */
export function valueBox(textScale: number): ViewStyle {
  return {
    minHeight: fieldHeight(textScale),
    paddingHorizontal: INSET,
    paddingTop: 7 + 16 * textScale,
    paddingBottom: 7,
  };
}

/** What is said under a field. */
export interface Remark {
  text: string;
  ink?: 'muted' | 'warning' | 'error';
}

export function errorRemark(message: string | undefined): Remark | undefined {
  return message ? { text: message, ink: 'error' } : undefined;
}

interface RemarkProps extends Remark {
  id?: string;
  /** The label of the field that it is about. */
  about?: string;
}

export function RemarkLine({ text, ink = 'muted', id, about = '' }: RemarkProps): ReactElement {
  useAnnouncement(ink === 'muted' ? undefined : spoken(about, text));
  return (
    <Text id={id} variant="small" ink={ink} role={ink === 'muted' ? undefined : 'alert'}>
      {text}
    </Text>
  );
}

interface Props {
  label: string;
  empty: boolean;
  focused?: boolean;
  remark?: Remark;
  labelId?: string;
  remarkId?: string;
  /** The control. It fills the frame, and carries the label as its own name. */
  children: ReactNode;
}

export function FieldFrame({
  label,
  empty,
  focused,
  remark,
  labelId,
  remarkId,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const raised = focused || !empty;
  // TalkBack drops the name of a filled input, and reads this label in its place if it can reach it.
  const namesInput = Platform.OS === 'android' && labelId !== undefined;
  return (
    <View style={styles.field}>
      <View style={styles.box}>
        {children}
        <View
          aria-hidden={!namesInput}
          style={[
            styles.outline,
            focused && styles.focused,
            remark?.ink === 'error' && styles.wrong,
          ]}
        >
          <Text
            id={labelId}
            variant={raised ? 'small' : 'body'}
            ink="muted"
            numberOfLines={1}
            style={[styles.label, !raised && styles.resting]}
          >
            {label}
          </Text>
        </View>
      </View>
      {remark && <RemarkLine {...remark} id={remarkId} about={label} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, crowded, textScale }) => ({
  field: { flex: crowded ? undefined : 1, gap: 4 },
  box: { borderRadius: RADIUS.field, backgroundColor: colors.surface },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    // A thicker border takes this room, so the label stays in place.
    padding: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  wrong: { padding: 0, borderWidth: 2, borderColor: colors.error },
  // It has a background, so that scrolled text passes behind it.
  label: { marginHorizontal: INSET - 2, paddingTop: 5, backgroundColor: colors.surface },
  resting: { paddingTop: 6 + 7.5 * textScale },
}));
