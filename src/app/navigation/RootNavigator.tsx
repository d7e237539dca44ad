import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AlertPresenter } from '../../screens/alerts/AlertPresenter';
import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { ChannelFormScreen } from '../../screens/channels/ChannelFormScreen';
import { ChannelsScreen } from '../../screens/channels/ChannelsScreen';
import { DasGuideScreen } from '../../screens/das/DasGuideScreen';
import { EraseScreen } from '../../screens/erase/EraseScreen';
import { ExpenseEntriesScreen } from '../../screens/expenses/ExpenseEntriesScreen';
import { ExportScreen } from '../../screens/export/ExportScreen';
import { GuideScreen } from '../../screens/guide/GuideScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { MissingCostsScreen } from '../../screens/import/MissingCostsScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { CeilingScreen } from '../../screens/limits/CeilingScreen';
import { IncomeLimitScreen } from '../../screens/limits/IncomeLimitScreen';
import { LimitsScreen } from '../../screens/limits/LimitsScreen';
import { PriorRevenueScreen } from '../../screens/limits/PriorRevenueScreen';
import { PriceCalculatorScreen } from '../../screens/pricing/PriceCalculatorScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { RecordFormScreen } from '../../screens/records/RecordFormScreen';
import { RefundsScreen } from '../../screens/refunds/RefundsScreen';
import { SalePickerScreen } from '../../screens/refunds/SalePickerScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { StackRoutes } from '../../screens/routes';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { useAppSelector } from '../../state/hooks';
import { selectMode } from '../../state/selectors/profile';
import { useTheme } from '../../theme/theme';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const mode = useAppSelector(selectMode);
  const hasReducedMotion = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: hasReducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="RecordForm" component={RecordFormScreen} />
        <Stack.Screen name="ExpenseEntries" component={ExpenseEntriesScreen} />
        <Stack.Screen name="Refunds" component={RefundsScreen} />
        <Stack.Screen name="SalePicker" component={SalePickerScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="MissingCosts" component={MissingCostsScreen} />
        <Stack.Screen name="PriceCalculator" component={PriceCalculatorScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Limits" component={LimitsScreen} />
        <Stack.Screen name="Channels" component={ChannelsScreen} />
        <Stack.Screen name="ChannelForm" component={ChannelFormScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Erase" component={EraseScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {mode === 'MEI' ? (
          <>
            <Stack.Screen name="Ceiling" component={CeilingScreen} />
            <Stack.Screen name="PriorRevenue" component={PriorRevenueScreen} />
            <Stack.Screen name="DasGuide" component={DasGuideScreen} />
          </>
        ) : (
          <Stack.Screen name="IncomeLimit" component={IncomeLimitScreen} />
        )}
      </Stack.Navigator>
      <AlertPresenter />
    </NavigationContainer>
  );
}
