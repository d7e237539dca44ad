import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconMessage } from '../../../components/ui/IconMessage';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';

interface ProgressStepProps {
  icon: IconName;
  title: string;
  percent: number;
}

export function ProgressStep({ icon, title, percent }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollBody isCentered>
      <IconMessage
        size="hero"
        icon={icon}
        tone="green"
        title={title}
        message={t('backup.keepOpen')}
      />
      <Card>
        <SplitRow>
          <Text variant="amount" isTabular>{`${percent}%`}</Text>
          {/* The key derivation and the final commit report no progress. */}
          <ActivityIndicator color={colors.primary} aria-hidden />
        </SplitRow>
        <ProgressBar label={title} fraction={percent / 100} />
      </Card>
    </ScrollBody>
  );
}
