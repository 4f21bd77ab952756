import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import PendingRequestMonitor from '../screens/moneyRequest/PendingRequestMonitor';
import { typography, useTheme } from '../theme';
import { renderRouteLayout } from './RouteLayout';
import { TABS, type Tab, type TabParamList } from './tabs';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function getTabOptions(tab: Tab, title: string): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends English words.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? tab.focusedIcon : tab.icon} color={color} />
    ),
  };
}

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation('tabs');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <Tabs.Navigator
        screenLayout={renderRouteLayout}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.muted,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: typography.badge,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(tab => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={getTabOptions(tab, t(tab.name))}
          />
        ))}
      </Tabs.Navigator>
      <PendingRequestMonitor />
    </>
  );
}
