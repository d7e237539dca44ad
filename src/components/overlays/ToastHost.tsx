import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Tone } from '../../theme/colors';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ToastCard({
  icon,
  tone,
  text1,
  text2,
  isVisible,
  onPress,
}: ToastConfigParams<unknown> & { icon: IconName; tone: Tone }): ReactNode {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <Touchable role="alert" onPress={onPress} style={styles.card}>
      <IconCircle icon={icon} tone={tone} size="small" />
      <View style={styles.text}>
        <Text variant="label">{text1}</Text>
        {Boolean(text2) && (
          <Text variant="note" color="secondary">
            {text2}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} icon="check" tone="green" />,
  warning: params => <ToastCard {...params} icon="bell-outline" tone="amber" />,
  error: params => <ToastCard {...params} icon="alert-outline" tone="red" />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
}));
