import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { Draft } from './domain/records/records';
import { useInView } from './ui/inView';

export type TabParams = {
  Inventory: undefined;
  Timeline: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ItemDetail: { itemId: string };
  /** With neither id, a blank item. */
  ItemForm: { editId?: string; likeId?: string };
  Readings: { itemId: string };
  /** `id` is the form's own. Given that of a draft, the form resumes it. */
  TastingForm: Pick<Draft, 'id' | 'itemId' | 'tastingId'>;
  YearComparison: { itemId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** Closes a screen whose record was deleted, as soon as it is the one on top. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useStack();
  const inView = useInView();
  useEffect(() => {
    if (gone && inView) navigation.goBack();
  }, [gone, inView, navigation]);
}
