import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../../shared/navigation';
import { useTheme } from '../../shared/theme/theme';
import { typeScale } from '../../shared/theme/type';
import { Button } from '../../shared/ui/Button';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { RoundButton } from '../humidity/RoundButton';
import { InsightsScreen } from '../insights/InsightsScreen';
import { InventoryScreen } from '../inventory/list/InventoryScreen';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useRestore } from '../settings/useRestore';
import { SpreadsheetActions } from '../spreadsheets/SpreadsheetActions';
import { useImport } from '../spreadsheets/useImport';
import { TimelineScreen } from '../tastings/timeline/TimelineScreen';
import { inScene } from './Scene';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

/** The largest text scale at which the four labels fit the narrowest screen. */
const LARGEST_LABEL = 1.25;

function TabLabel({ name, focused }: { name: string; focused: boolean }): ReactElement {
  const type = typeScale(Math.min(useTheme().textScale, LARGEST_LABEL));
  return (
    <Text
      ink={focused ? 'primary' : 'muted'}
      allowFontScaling={false}
      style={focused ? type.smallStrong : type.small}
    >
      {name}
    </Text>
  );
}

function tab(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
    tabBarLabel: ({ focused, children }) => <TabLabel name={children} focused={focused} />,
  };
}

function Inventory(): ReactElement {
  const waysIn = (
    <>
      <Button label="Import a spreadsheet" kind="other" onPress={useImport()} />
      <Button label="Restore a backup" kind="quiet" onPress={useRestore()} />
    </>
  );
  return <InventoryScreen waysIn={waysIn} logHumidity={<RoundButton />} />;
}

function Settings(): ReactElement {
  return <SettingsScreen reminders={<ReminderSettings />} spreadsheets={<SpreadsheetActions />} />;
}

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Navigator
      screenLayout={inScene}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 62 + bottom, paddingTop: 2 },
      })}
    >
      <Screen name="Inventory" component={Inventory} options={tab('archive-outline')} />
      <Screen
        name="Timeline"
        getComponent={() => TimelineScreen}
        options={tab('timeline-clock-outline')}
      />
      <Screen name="Insights" getComponent={() => InsightsScreen} options={tab('chart-donut')} />
      <Screen name="Settings" component={Settings} options={tab('cog-outline')} />
    </Navigator>
  );
}
