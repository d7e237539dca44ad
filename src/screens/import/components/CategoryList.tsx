import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../../components/layout/StackScreen';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { EmptyState } from '../../../components/ui/EmptyState';
import { buildSaleDraft, type SaleDefaults } from '../../../domain/import/importRecords';
import type { RowProblem } from '../../../domain/import/order';
import type { ImportPlan, PlannedOrder } from '../../../domain/import/planImport';
import type { PlanSummary, ReviewEntry } from '../../../domain/import/planSummary';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useStackNavigation } from '../../routes';
import { describeOrder, describeProblem } from '../describeEntries';
import { REVIEW_CATEGORY_ICONS, type ReviewCategory } from '../importIcons';

type Entry = ReviewEntry | (RowProblem & { id: string });

interface CategoryListProps {
  category: ReviewCategory;
  plan: ImportPlan;
  summary: PlanSummary;
  defaults: SaleDefaults;
  onBack(): void;
}

/** The orders or problem rows behind one line of the review. */
export function CategoryList({
  category,
  plan,
  summary,
  defaults,
  onBack,
}: CategoryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const groups = useMemo(() => {
    const entries: readonly Entry[] =
      category === 'problems'
        ? plan.problems.map((problem, index) => ({ ...problem, id: String(index) }))
        : (summary.entriesByCategory.get(category) ?? []);
    return new Map(entries.length > 0 ? [[category, entries]] : []);
  }, [plan, summary, category]);

  function openSaleForm({ order, storedSale }: PlannedOrder): void {
    navigation.navigate(
      'RecordForm',
      storedSale
        ? { kind: 'sales', recordId: storedSale.id }
        : { kind: 'sales', saleDraft: buildSaleDraft(order, plan.source, defaults) },
    );
  }

  function renderOrder({
    plannedOrder,
    description,
    quantity,
    grossValue,
  }: ReviewEntry): ReactNode {
    const { order } = plannedOrder;
    const details = [
      formatDate(order.date, 'numeric'),
      t('salesImport.row', { rowNumber: order.rowNumber }),
      quantity > 1 && t('sales.units', { count: quantity }),
    ];
    const canOpen = category === 'needsReview';
    const orderNumber =
      canOpen && order.externalId && t('salesImport.order', { id: order.externalId });
    return (
      <ListRow
        title={description || t('salesImport.unnamedSale')}
        subtitle={[details.filter(Boolean).join(' · '), orderNumber, describeOrder(plannedOrder, t)]
          .filter(Boolean)
          .join('\n')}
        value={grossValue === 0 ? undefined : formatMoney(grossValue)}
        hasChevron={canOpen}
        onPress={canOpen ? () => openSaleForm(plannedOrder) : undefined}
      />
    );
  }

  function renderProblem(problem: RowProblem): ReactNode {
    return (
      <ListRow
        {...REVIEW_CATEGORY_ICONS.problems}
        title={t('salesImport.row', { rowNumber: problem.rowNumber })}
        subtitle={describeProblem(problem, t)}
      />
    );
  }

  return (
    <StackScreen
      title={t(`salesImport.categories.${category}.title`)}
      subtitle={t(`salesImport.categories.${category}.effect`)}
      onBack={onBack}
    >
      <GroupedList
        groups={groups}
        emptyState={
          <EmptyState
            icon="check"
            title={t('salesImport.allChecked.title')}
            message={t('salesImport.allChecked.message')}
            action={{ label: t('common.continue'), onPress: onBack }}
          />
        }
        renderTitle={(_, entries) => (
          <SectionTitle
            title={t(`salesImport.categories.${category}.count`, { count: entries.length })}
          />
        )}
        renderRow={entry => ('plannedOrder' in entry ? renderOrder(entry) : renderProblem(entry))}
      />
    </StackScreen>
  );
}
