import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EDGE, makeStyles } from '../../theme/theme';
import { useShieldOnChange } from '../taps/tapGuard';
import { Text } from '../Text';
import { useFeedback } from './feedback';
import { Overlay, readFromHere, type OverlayProps } from './Overlay';
import { SheetToast } from './Toast';

/** Every dialog is a sheet at the bottom, where a thumb reaches. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { store } = useFeedback();
  const heading = useRef<NativeText>(null);
  useShieldOnChange();

  const close = useEffectEvent(() => onClose?.());
  useLayoutEffect(() => {
    const sheet = { close };
    store.setState(({ openSheets }) => ({ openSheets: [...openSheets, sheet] }));
    return () =>
      store.setState(({ openSheets }) => ({
        openSheets: openSheets.filter(open => open !== sheet),
      }));
  }, [store]);

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text
            ref={heading}
            variant="headline"
            role="heading"
            onLayout={() => heading.current && readFromHere(heading.current)}
          >
            {title}
          </Text>
          <SheetToast />
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, paddingHorizontal: EDGE, paddingTop: 24, paddingBottom: 12 },
}));
