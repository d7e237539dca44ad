import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { PlainScreen } from '../../../components/layout/PlainScreen';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';

interface StepScreenProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  children: ReactNode;
  onBack?(): void;
}

export function StepScreen({
  stepNumber,
  stepCount,
  children,
  onBack,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackHandler(onBack);

  return (
    <PlainScreen>
      <View style={[styles.header, !onBack && styles.withoutBack]}>
        {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
        <Text variant="caption" color="tertiary" style={styles.count}>
          {t('setup.step', { stepNumber, stepCount })}
        </Text>
      </View>
      {children}
    </PlainScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: 20,
  },
  withoutBack: { paddingLeft: 20 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
  count: { marginLeft: 6 },
}));
