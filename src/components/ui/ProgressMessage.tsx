import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SplitRow } from '../layout/SplitRow';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconMessage } from './IconMessage';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Undefined for an operation that reports no progress. */
  percent?: number;
}

/** A screen's content while a long operation runs. */
export function ProgressMessage({ percent, ...messageProps }: ProgressMessageProps): ReactNode {
  const { colors } = useTheme();
  const { title } = messageProps;
  return (
    <>
      <IconMessage size="hero" tone="green" {...messageProps} />
      {percent === undefined ? (
        <ActivityIndicator color={colors.primary} aria-label={title} />
      ) : (
        <Card>
          <SplitRow>
            <Text variant="amount" isTabular>{`${percent}%`}</Text>
            {/* Keeps moving through steps that report no progress, such as a key derivation. */}
            <ActivityIndicator color={colors.primary} aria-hidden />
          </SplitRow>
          <ProgressBar label={title} fraction={percent / 100} />
        </Card>
      )}
    </>
  );
}
