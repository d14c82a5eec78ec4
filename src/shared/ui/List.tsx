import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { EDGE } from '../theme/theme';

// By default the list holds its rows in place, and a row that is added at the top would arrive out of sight.
const LET_ROWS_MOVE = { disabled: true };
// Points drawn past the screen's edge. The browser's default is double, which slows a search.
const DRAWN_AHEAD = 250;
// By default the first screenful is drawn two rows at a time, with a layout after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 8 };

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
  /** Leaves room at the end, so that the last row scrolls clear of the + button. */
  underAddButton?: boolean;
  /** Two of them fill the screen. */
  tallRows?: boolean;
}

/** Draws only the rows in view. Rows are reused for other records, so they hold no state. */
export function List<T>({ underAddButton, tallRows, ...props }: Props<T>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAWN_AHEAD}
      overrideProps={tallRows ? undefined : FIRST_ROWS}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={underAddButton ? styles.longContent : styles.content}
      {...props}
    />
  );
}

/** The ref for a list that goes to its top at a tap on its tab, or at a new `narrowing`. */
export function useListRef<T>(narrowing?: string): RefObject<FlashListRef<T> | null> {
  const list = useRef<FlashListRef<T>>(null);
  const shown = useRef(narrowing);
  useScrollToTop(list);
  useLayoutEffect(() => {
    if (shown.current !== narrowing) list.current?.scrollToTop({ animated: false });
    shown.current = narrowing;
  }, [narrowing]);
  return list;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE, paddingBottom: 4 },
  longContent: { paddingHorizontal: EDGE, paddingBottom: 76 },
});
