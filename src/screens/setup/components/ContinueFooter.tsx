import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';

export function ContinueFooter({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.note}>
        <Icon name="shield-lock-outline" size={18} color="primary" />
        <Text variant="compact" weight="regular" color="secondary">
          {t('setup.privacyNote')}
        </Text>
      </View>
      <Button label={t('common.continue')} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
