import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '../../../components/icons';
import { Divider } from '../../../components/lists/Divider';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { FigureRow } from '../../../components/lists/FigureRow';
import { formatInteger } from '../../../domain/money';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { BackupSummary } from '../../../services/backup/backupData';
import { SPACING } from '../../../theme/spacing';

const COUNT_NAMES = [
  'sales',
  'expenses',
  'refunds',
  'attachments',
  'withdrawals',
  'dasPayments',
] as const;

/** A backup's date, owner and record counts. */
export function BackupContents({ summary }: { summary: BackupSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { date, profile, counts, missingAttachmentCount } = summary;
  const countNames = COUNT_NAMES.filter(name => name !== 'dasPayments' || profile.mode === 'MEI');

  return (
    <>
      {missingAttachmentCount > 0 && (
        <Notice
          tone="amber"
          icon="paperclip-off"
          title={t('backup.missing.title', { count: missingAttachmentCount })}
          message={t('backup.missing.message', { count: missingAttachmentCount })}
        />
      )}
      <Card>
        <View style={styles.header}>
          <IconCircle icon={MODE_ICONS[profile.mode]} tone="green" />
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {t('backup.contents.date', { date: formatDate(date, 'numeric') })}
            </Text>
            <Text variant="note" color="secondary">
              {profile.displayName}
            </Text>
          </View>
        </View>
        <Divider />
        <View>
          {countNames.map(name => (
            <FigureRow
              key={name}
              label={t(`backup.contents.${name}`)}
              value={formatInteger(counts[name])}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
