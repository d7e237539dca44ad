import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { dismissEntry, type ToastEntry, type ToastType } from './toast';

const ICONS: Record<ToastType, { icon: IconName; tone: Tone }> = {
  success: { icon: 'check', tone: 'green' },
  warning: { icon: 'bell-outline', tone: 'amber' },
  error: { icon: 'alert-outline', tone: 'red' },
};

export function ToastCard({ entry }: { entry: ToastEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBanner = entry.slot === 'banner';

  function handlePress(): void {
    dismissEntry(entry);
    entry.onPress?.();
  }

  return (
    <View style={[styles.card, isBanner && styles.banner]}>
      <Touchable
        role="alert"
        onPress={handlePress}
        style={[styles.body, isBanner && styles.bannerBody]}
      >
        <IconCircle {...ICONS[entry.type]} size="small" />
        <View style={styles.text}>
          <Text variant="label">{entry.title}</Text>
          {Boolean(entry.message) && (
            <Text variant="note" color="secondary">
              {entry.message}
            </Text>
          )}
        </View>
      </Touchable>
      {isBanner && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('alerts.dismiss')}
          onPress={() => dismissEntry(entry)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
    boxShadow: SHADOWS.floating,
  },
  banner: { alignSelf: 'stretch' },
  body: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  bannerBody: { flexGrow: 1, paddingRight: 0 },
  text: { flexShrink: 1 },
}));
