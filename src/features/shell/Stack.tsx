import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import type { ScreenProps, StackParams } from '../../shared/navigation';
import { navigationTheme } from '../../shared/theme/libraryThemes';
import { useTheme } from '../../shared/theme/theme';
import { ItemHumidity } from '../humidity/ItemHumidity';
import { ReadingsScreen } from '../humidity/ReadingsScreen';
import { YearComparisonScreen } from '../insights/YearComparisonScreen';
import { ItemDetail } from '../inventory/detail/ItemDetail';
import { ItemFormScreen } from '../inventory/form/ItemFormScreen';
import { useInventoryView, WHOLE_INVENTORY } from '../inventory/list/inventoryView';
import { useStageQuestions } from '../inventory/stageQuestions';
import { ItemCheck } from '../reminders/ItemCheck';
import { useOpenedReminders } from '../reminders/useOpenedReminders';
import { useRefusalNotice } from '../reminders/useRefusalNotice';
import { useReminderClock } from '../reminders/useReminderClock';
import { getImportScreen } from '../spreadsheets/load';
import { TastingForm } from '../tastings/form/TastingForm';
import { ItemTastings } from '../tastings/ItemTastings';
import { ChooseCigarScreen } from '../tastings/timeline/ChooseCigarScreen';
import { useOpenTasting } from '../tastings/useOpenTasting';
import type { BackProps } from './browserBack';
import { COVERING } from './covering';
import { inScene } from './Scene';
import { Tabs } from './Tabs';
import { useDraftOffer } from './useDraftOffer';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

const OPTIONS = { headerShown: false, presentation: COVERING.presentation };

/** Runs the reminder clock, answers opened reminders, and offers the newest draft. */
function StartupEffects(): null {
  useReminderClock();
  const view = useInventoryView();
  useOpenedReminders(
    useCallback(() => view.setState({ ...WHOLE_INVENTORY, filter: 'Due' }), [view]),
  );
  useRefusalNotice();
  useDraftOffer();
  return null;
}

function Home(): ReactElement {
  return (
    <>
      <Tabs />
      <StartupEffects />
    </>
  );
}

/** A form that returns to the detail gives it new params, which need not redraw it. */
const Detail = memo(({ itemId }: { itemId: string }): ReactElement => {
  const openTasting = useOpenTasting();
  return (
    <ItemDetail
      itemId={itemId}
      Check={ItemCheck}
      Readings={ItemHumidity}
      Tastings={ItemTastings}
      onAddTasting={() => openTasting({ itemId, tastingId: null })}
    />
  );
});

function ItemDetailScreen({ route: { params } }: ScreenProps<'ItemDetail'>): ReactElement {
  return <Detail key={params.itemId} itemId={params.itemId} />;
}

function TastingFormScreen({ route }: ScreenProps<'TastingForm'>): ReactElement {
  return <TastingForm params={route.params} onOffer={useStageQuestions().offer} />;
}

/** Metro runs a module when it is first used, so `getComponent` keeps a screen out of start-up. */
export function Stack({ back }: { back: BackProps }): ReactElement {
  const theme = useTheme();
  const forNavigation = useMemo(() => navigationTheme(theme), [theme]);
  return (
    <NavigationContainer {...back} theme={forNavigation} documentTitle={{ enabled: false }}>
      <Navigator screenLayout={inScene} screenOptions={OPTIONS}>
        <Screen name="Tabs" component={Home} />
        <Screen name="ItemDetail" component={ItemDetailScreen} />
        <Screen name="ItemForm" getComponent={() => ItemFormScreen} />
        <Screen name="Readings" getComponent={() => ReadingsScreen} />
        <Screen name="TastingForm" component={TastingFormScreen} />
        <Screen name="ChooseCigar" getComponent={() => ChooseCigarScreen} />
        <Screen name="Import" getComponent={getImportScreen} />
        <Screen name="YearComparison" getComponent={() => YearComparisonScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
