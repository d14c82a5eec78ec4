import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useJournal } from '../../../services/journal/context';
import { STAGES } from '../../../shared/domain/records/item';

export const FILTERS = ['All', 'Due', ...STAGES] as const;
export type Filter = (typeof FILTERS)[number];

/** What Inventory is narrowed to. Other screens set it too, so it lives outside the list. */
export interface InventoryView {
  query: string;
  filter: Filter;
  /** An item that was just saved, and is to be brought into view. */
  savedId: string | null;
}

export const WHOLE_INVENTORY: InventoryView = { query: '', filter: 'All', savedId: null };

const ViewContext = createContext<StoreApi<InventoryView> | null>(null);

export function InventoryViewProvider({ children }: { children: ReactNode }): ReactElement {
  const [view] = useState(() => createStore(() => WHOLE_INVENTORY));
  const { store } = useJournal();
  useEffect(
    () =>
      store.subscribe(({ generation, items, undoOffer }, before) => {
        const { savedId } = view.getState();
        const imported = undoOffer?.bulk === 'import' && undoOffer !== before.undoOffer;
        if (imported || generation !== before.generation) view.setState(WHOLE_INVENTORY);
        else if (savedId !== null && !items.has(savedId)) view.setState({ savedId: null });
      }),
    [store, view],
  );
  return <ViewContext value={view}>{children}</ViewContext>;
}

export function useInventoryView(): StoreApi<InventoryView> {
  const view = useContext(ViewContext);
  if (!view) throw new Error('useInventoryView needs an InventoryViewProvider above it');
  return view;
}
