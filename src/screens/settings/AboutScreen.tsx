import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/spacing';
import { GuideCard } from '../guide/components/GuideCard';

const FACTS = [
  { key: 'offline', icon: 'wifi-off', tone: 'blue' },
  { key: 'encrypted', icon: 'shield-lock-outline', tone: 'green' },
  { key: 'unofficial', icon: 'bank-off-outline', tone: 'amber' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')}>
      <ScrollBody>
        <Card tone="green" style={styles.brand}>
          <Logo size={72} />
          <View style={styles.brandText}>
            <Text variant="title" color="green">
              {t('common.appName')}
            </Text>
            <Text color="secondary">{t('common.tagline')}</Text>
            <Text variant="caption" color="secondary">
              {t('settings.about.version', { version })}
            </Text>
          </View>
        </Card>
        {FACTS.map(({ key, icon, tone }) => (
          <GuideCard
            key={key}
            icon={icon}
            tone={tone}
            title={t(`settings.about.${key}.title`)}
            body={t(`settings.about.${key}.detail`)}
          />
        ))}
        <Text variant="caption" color="tertiary" align="center">
          {t('settings.about.credits')}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  brandText: { flex: 1 },
});
