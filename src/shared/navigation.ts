import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { FormIdentity } from './domain/records/drafts';
import type { SheetTable } from './domain/sheetTable';
import { useInViewAnd } from './ui/inView';

export type TabParams = {
  Inventory: undefined;
  Timeline: undefined;
  Insights: undefined;
  Settings: undefined;
};

export interface FormStart {
  /** The form's own id. Given that of a draft, the form resumes it. */
  id: string;
  /** Starts blank all the same. The draft goes at the form's first change, or its save. */
  fresh?: boolean;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ItemDetail: { itemId: string };
  /** Given the id of an item, the form edits it. */
  ItemForm: FormStart & {
    /** The item to copy. */
    likeId?: string;
    /** The item that "Save and add another" has just saved. */
    afterId?: string;
  };
  Readings: { itemId: string };
  TastingForm: FormIdentity &
    FormStart & {
      /** The name that was searched for, for a cigar that is not in the humidor. */
      name?: string;
      fromTimeline?: boolean;
    };
  Import: { fileName: string; tables: SheetTable[] };
  ChooseCigar: undefined;
  YearComparison: { itemId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/**
 * Goes back to a form that is open further down the stack, and answers whether there was one.
 * A reminder can open an item over a form, and a second copy of that form would split its draft.
 */
export function returnToOpen<Name extends 'ItemForm' | 'TastingForm'>(
  navigation: NativeStackNavigationProp<StackParams>,
  name: Name,
  isTheForm: (params: StackParams[Name]) => boolean,
): boolean {
  const { routes } = navigation.getState();
  const index = routes.findIndex(
    route => route.name === name && isTheForm(route.params as StackParams[Name]),
  );
  const above = routes.length - 1 - index;
  if (index >= 0 && above > 0) navigation.pop(above);
  return index >= 0;
}

/** Closes a screen whose record was deleted, as soon as it is the one on top. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useStack();
  const leaving = useInViewAnd(gone);
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);
}
