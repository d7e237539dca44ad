import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { ExpensesScreen } from '../../screens/expenses/ExpensesScreen';
import type { TabRoutes } from '../../screens/routes';
import { SalesScreen } from '../../screens/sales/SalesScreen';
import { TreasuryScreen } from '../../screens/treasury/TreasuryScreen';
import { TabBar } from './components/TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Sales" component={SalesScreen} />
      <Tab.Screen name="Expenses" component={ExpensesScreen} />
      <Tab.Screen name="Treasury" component={TreasuryScreen} />
    </Tab.Navigator>
  );
}
