import type { ReactNode } from 'react';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';

interface InsightCardProps {
  title: string;
  periodName: string;
  children: ReactNode;
}

export function InsightCard({ title, periodName, children }: InsightCardProps): ReactNode {
  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="tertiary">
          {periodName}
        </Text>
      </SplitRow>
      {children}
    </Card>
  );
}
