import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';

const BENEFITS = [
  { key: 'profit', icon: 'trending-up' },
  { key: 'treasury', icon: 'hand-coin-outline' },
  { key: 'tax', icon: 'calendar-check-outline' },
  { key: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function WelcomeScreen({
  onStart,
  onRestore,
}: {
  onStart(): void;
  onRestore(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GradientScreen
      footer={
        <>
          <Button variant="inverse" label={t('setup.welcome.start')} onPress={onStart} />
          <Button
            variant="inverseText"
            size="small"
            label={t('setup.welcome.restore')}
            onPress={onRestore}
          />
        </>
      }
    >
      <View style={styles.header}>
        <Logo size={80} />
        <Text role="heading" variant="display" color="onGradient" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="amount" weight="regular" color="onGradientSecondary" align="center">
          {t('common.tagline')}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} accessible style={styles.benefit}>
            <View style={styles.benefitIcon}>
              <Icon name={icon} color="onGradient" />
            </View>
            <View style={styles.benefitText}>
              <Text variant="label" color="onGradient">
                {t(`setup.welcome.${key}.title`)}
              </Text>
              <Text variant="note" color="onGradientSecondary">
                {t(`setup.welcome.${key}.detail`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </GradientScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { alignItems: 'center', paddingBottom: SPACING.sm },
  name: { marginTop: SPACING.md },
  benefits: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.gradientInset,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitIcon: { padding: 10, borderRadius: RADII.pill, backgroundColor: colors.gradientRaised },
  benefitText: { flex: 1 },
}));
