import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENTS } from '../../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  action?: { icon: IconName; label: string; onPress(): void };
  /** Controls below the title, on the gradient. */
  headerContent?: ReactNode;
  /** Usually a `ScrollBody` or a `GroupedList`. */
  children: ReactNode;
  /** Replaces the navigator's back action, for the arrow and for Android's Back. */
  onBack?(): void;
}

/** A screen with the gradient header and a back arrow. */
export function StackScreen({
  title,
  subtitle,
  action,
  headerContent,
  children,
  onBack,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // Undefined in the flows that run outside the navigator: setup, lock and recovery.
  const navigation = useContext(NavigationContext);
  useBackHandler(onBack);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <View style={styles.titleRow}>
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            color="onGradient"
            onPress={onBack ?? (() => navigation?.goBack())}
          />
          <View style={styles.title}>
            <Text role="heading" variant="amount" color="onGradient" align="center">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="note" color="onGradientSecondary" align="center">
                {subtitle}
              </Text>
            )}
          </View>
          {action ? (
            <IconButton {...action} color="onGradient" />
          ) : (
            <View style={styles.actionSpacer} />
          )}
        </View>
        {headerContent ? <View style={styles.headerContent}>{headerContent}</View> : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...GRADIENTS.header, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  actionSpacer: { width: TOUCH_TARGET_SIZE },
  headerContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
}));
