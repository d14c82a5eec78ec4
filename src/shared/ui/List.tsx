import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { EDGE } from '../theme/theme';

// Left on, a row that is added at the top would arrive out of sight.
const LET_ROWS_MOVE = { disabled: true };
// The phones' default. The browser's is double, and a search or sort draws all of it again.
const DRAWN_AHEAD = 250;

/** Draws only the rows in view. Rows are reused for other records, so they hold no state. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  return (
    <FlashList
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: EDGE, paddingBottom: 4 } });
