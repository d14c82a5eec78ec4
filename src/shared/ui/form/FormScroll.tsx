import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { EDGE, makeStyles } from '../../theme/theme';
import { useTapGuard } from '../taps/tapGuard';

const MARGIN = 8;

interface Span {
  top: number;
  height: number;
}

/** The nearest scroll position that shows the row, or its top if it is too tall. */
function offsetToShow(row: Span, view: Span): number {
  const showingBottom = row.top + row.height + MARGIN - view.height;
  return Math.max(0, Math.min(Math.max(view.top, showingBottom), row.top - MARGIN));
}

interface Follower {
  /** Brings a row into view, and keeps it there as the keyboard comes. */
  follow(row: View | null): void;
  resized(row: View | null): void;
}

const FollowerContext = createContext<Follower | null>(null);
const RevealContext = createContext<() => void>(() => undefined);
const RoomContext = createContext(Infinity);

/** Brings the row that holds this field into view. */
export function useReveal(): () => void {
  return useContext(RevealContext);
}

/** The height that the header, the footer and the keyboard leave to the form. */
export function useFormRoom(): number {
  return useContext(RoomContext);
}

export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<View>(null);
  const view = useRef<Span>({ top: 0, height: Infinity }).current;
  const [room, setRoom] = useState(Infinity);
  const { shieldLastTap } = useTapGuard();

  const [follower] = useState((): Follower => {
    function follow(row: View | null): void {
      followed.current = row;
      if (!content.current) return;
      row?.measureLayout(content.current, (_left, top, _width, height) => {
        const y = offsetToShow({ top, height }, view);
        if (y === view.top) return;
        shieldLastTap();
        scroll.current?.scrollTo({ y, animated: false });
      });
    }
    return { follow, resized: row => row === followed.current && follow(row) };
  });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      follower.follow(followed.current),
    );
    return () => listener.remove();
  }, [follower]);

  return (
    <ScrollView
      ref={scroll}
      // iOS would stop a scroll at the end of the view as it is before the keyboard has shrunk it.
      scrollToOverflowEnabled
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (view.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < view.height;
        view.height = layout.height;
        setRoom(layout.height);
        if (shrank) follower.follow(followed.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <FollowerContext value={follower}>
          <RoomContext value={room}>{children}</RoomContext>
        </FollowerContext>
      </View>
    </ScrollView>
  );
}

interface RowProps {
  /** Fields, side by side where there is room. */
  children: ReactNode;
  /** Kept in view along with them. */
  below?: ReactNode;
}

export function FormRow({ children, below }: RowProps): ReactElement {
  const styles = useStyles();
  const follower = useContext(FollowerContext);
  const row = useRef<View>(null);
  const reveal = useCallback(() => follower?.follow(row.current), [follower]);
  return (
    <View ref={row} onLayout={() => follower?.resized(row.current)} style={styles.row}>
      <View style={styles.fields}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
      {below}
    </View>
  );
}

const useStyles = makeStyles(({ crowded }) => ({
  content: { gap: 8, paddingHorizontal: EDGE, paddingBottom: EDGE },
  row: { gap: 4 },
  fields: { flexDirection: crowded ? 'column' : 'row', gap: 8 },
}));
