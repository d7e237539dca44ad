import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { ListCard } from '../../../components/lists/ListCard';
import { Badge } from '../../../components/ui/Badge';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { countDays, type IsoDate } from '../../../domain/dates';
import { capitalizeText } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';

const DUE_SOON_DAYS = 10;

interface Urgency {
  label: string;
  tone: Tone;
}

interface DeadlineCardProps {
  icon: IconName;
  title: string;
  details: readonly string[];
  dueDate: IsoDate;
  /** Replaces the count of days until `dueDate`, in red. */
  warning?: string;
  onPress(): void;
}

function describeUrgency(remainingDays: number, t: TFunction): Urgency {
  return {
    label: t('dashboard.remainingDays', { count: remainingDays }),
    tone: remainingDays <= DUE_SOON_DAYS ? 'amber' : 'green',
  };
}

export function DeadlineCard({
  icon,
  title,
  details,
  dueDate,
  warning,
  onPress,
}: DeadlineCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const urgency: Urgency = warning
    ? { label: warning, tone: 'red' }
    : describeUrgency(countDays(today, dueDate), t);

  return (
    <ListCard>
      <Touchable
        aria-label={[title, ...details, urgency.label].join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <IconCircle icon={icon} tone={urgency.tone} />
        <View style={styles.body}>
          <SplitRow>
            <View style={styles.text}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="tertiary">
                {capitalizeText(details.join(' · '))}
              </Text>
            </View>
            <Badge {...urgency} />
          </SplitRow>
        </View>
      </Touchable>
    </ListCard>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 150 * fontScale, gap: 1 },
}));
