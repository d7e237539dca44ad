import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/ui/Notice';
import type { RowProblem } from '../../../domain/import/order';
import { ORDER_CATEGORIES } from '../../../domain/import/planImport';
import type { PlanSummary } from '../../../domain/import/planSummary';
import { describeProblem } from '../describeEntries';
import { REVIEW_CATEGORY_ICONS, type ReviewCategory } from '../importIcons';
import { NewSalesTiles } from './NewSalesTiles';

interface ReviewSummaryProps {
  summary: PlanSummary;
  problems: readonly RowProblem[];
  onOpenCategory(category: ReviewCategory): void;
}

/** Memoized, so that typing a cost does not render it. */
export const ReviewSummary = memo(function ReviewSummary({
  summary,
  problems,
  onOpenCategory,
}: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const [firstProblem] = problems;

  function renderCategory(category: ReviewCategory, count: number, subtitle: string): ReactNode {
    return (
      count > 0 && (
        <ListRow
          key={category}
          {...REVIEW_CATEGORY_ICONS[category]}
          title={t(`salesImport.categories.${category}.count`, { count })}
          subtitle={subtitle}
          hasChevron
          onPress={() => onOpenCategory(category)}
        />
      )
    );
  }

  return (
    <>
      {!summary.hasChanges && summary.pendingCount === 0 && (
        <Notice tone="blue" message={t('salesImport.review.nothingNew')} />
      )}
      <NewSalesTiles summary={summary} />
      <ListCard>
        {ORDER_CATEGORIES.map(category =>
          renderCategory(
            category,
            summary.entriesByCategory.get(category)?.length ?? 0,
            t(`salesImport.categories.${category}.effect`),
          ),
        )}
        {firstProblem &&
          renderCategory(
            'problems',
            problems.length,
            `${t('salesImport.row', { rowNumber: firstProblem.rowNumber })} · ${describeProblem(firstProblem, t)}`,
          )}
      </ListCard>
    </>
  );
});
