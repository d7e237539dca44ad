import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { getYear } from '../../../domain/dates';
import type { PlanSummary } from '../../../domain/import/planSummary';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { ParsedFile } from '../../../services/import/types';
import { SOURCE_ICONS } from '../importIcons';

interface FileCardProps {
  file: ParsedFile;
  period: PlanSummary['period'];
  onMapColumns?(): void;
}

export function FileCard({
  file: { source, layout },
  period,
  onMapColumns,
}: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  function formatPeriod({ firstDate, lastDate }: NonNullable<PlanSummary['period']>): string {
    const first = formatDate(
      firstDate,
      getYear(firstDate) === getYear(lastDate) ? 'dayMonth' : 'long',
    );
    const last = formatDate(lastDate, 'long');
    return firstDate === lastDate ? last : t('salesImport.review.period', { first, last });
  }

  return (
    <ListCard>
      <ListRow
        icon={SOURCE_ICONS[source]}
        tone="green"
        title={t(`salesImport.sources.${source}`)}
        subtitle={period && formatPeriod(period)}
      />
      {layout && (
        <ListRow
          icon="table-cog"
          tone="indigo"
          title={t('salesImport.mapping.adjust')}
          subtitle={t('salesImport.mapping.adjustDetail')}
          hasChevron
          onPress={onMapColumns}
        />
      )}
    </ListCard>
  );
}
