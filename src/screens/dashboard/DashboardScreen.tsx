import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AmountsHiddenContext } from '../../components/hooks/useMoneyFormat';
import { useContentPadding } from '../../components/layout/useContentPadding';
import { useAppSelector } from '../../state/hooks';
import { selectMode } from '../../state/selectors/profile';
import { selectHasSales, selectMissingCostCount } from '../../state/selectors/sales';
import { GRADIENTS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { BackupReminder } from '../backup/components/BackupReminder';
import { NextDasCard } from '../das/components/NextDasCard';
import { MissingCostNotice } from '../import/components/MissingCostNotice';
import { DarfCard } from '../limits/components/DarfCard';
import { LimitCard } from '../limits/components/LimitCard';
import { DeclarationCard } from '../reports/components/DeclarationCard';
import { FirstSalePrompt } from '../sales/components/FirstSalePrompt';
import { DashboardHeader, TILE_OVERLAP } from './components/DashboardHeader';
import { ProfitChartCard } from './components/ProfitChartCard';
import { ProfitTiles } from './components/ProfitTiles';
import { RecentSales } from './components/RecentSales';
import { Shortcuts } from './components/Shortcuts';

function DashboardStatusBar(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[GRADIENTS.dashboard, { height: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}

export function DashboardScreen(): ReactNode {
  const padding = useContentPadding();
  const styles = useStyles();
  const amountsHidden = useAppSelector(state => state.preferences.amountsHidden);
  const mode = useAppSelector(selectMode);
  const hasSales = useAppSelector(selectHasSales);
  const missingCostCount = useAppSelector(selectMissingCostCount);

  return (
    <AmountsHiddenContext value={amountsHidden}>
      <View style={styles.screen}>
        <DashboardStatusBar />
        <ScrollView bounces={false}>
          <DashboardHeader />
          <View style={[padding, styles.content]}>
            <ProfitTiles />
            <MissingCostNotice saleCount={missingCostCount} />
            {!hasSales && <FirstSalePrompt />}
            <LimitCard />
            {mode === 'MEI' ? <NextDasCard /> : <DarfCard />}
            {mode === 'MEI' && <DeclarationCard />}
            <Shortcuts />
            <BackupReminder />
            {hasSales && <ProfitChartCard />}
            {hasSales && <RecentSales />}
          </View>
        </ScrollView>
      </View>
    </AmountsHiddenContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, marginTop: -TILE_OVERLAP, paddingTop: 0 },
}));
