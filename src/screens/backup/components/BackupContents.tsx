import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_ICONS } from '../../../components/icons';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { formatInteger } from '../../../domain/money';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { BackupSummary } from '../../../services/backup/backupData';
import { RADII, SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';

const MIN_TILE_WIDTH = 96;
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
  const styles = useStyles();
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
        <View style={styles.grid}>
          {countNames.map(name => (
            <View key={name} accessible style={styles.tile}>
              <Text variant="caption" color="secondary">
                {t(`backup.contents.${name}`)}
              </Text>
              <Text variant="amount" isTabular>
                {formatInteger(counts[name])}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH * fontScale,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
