import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../../components/layout/StackScreen';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { EmptyState } from '../../../components/ui/EmptyState';
import { buildSaleDraft, type SaleDefaults } from '../../../domain/import/importRecords';
import { getOrderDescription, type RowProblem } from '../../../domain/import/order';
import type { ImportPlan, PlannedOrder } from '../../../domain/import/planImport';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useStackNavigation } from '../../routes';
import { describeOrder, describeProblem } from '../describeEntries';
import { REVIEW_CATEGORY_ICONS, type ReviewCategory } from '../importIcons';

type Entry = { id: string } & (PlannedOrder | RowProblem);

function listEntries(plan: ImportPlan, category: ReviewCategory): Entry[] {
  const entries =
    category === 'problems'
      ? plan.problems
      : plan.orders.filter(order => order.category === category);
  return entries.map((entry, index) => ({ ...entry, id: String(index) }));
}

interface CategoryListProps {
  category: ReviewCategory;
  plan: ImportPlan;
  defaults: SaleDefaults;
  onBack(): void;
}

/** The orders or problem rows behind one line of the review. */
export function CategoryList({ category, plan, defaults, onBack }: CategoryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const groups = useMemo(() => {
    const entries = listEntries(plan, category);
    return new Map(entries.length > 0 ? [[category, entries]] : []);
  }, [plan, category]);

  function openSaleForm({ order, storedSale }: PlannedOrder): void {
    navigation.navigate(
      'RecordForm',
      storedSale
        ? { kind: 'sales', recordId: storedSale.id }
        : { kind: 'sales', saleDraft: buildSaleDraft(order, plan.source, defaults) },
    );
  }

  function renderOrder(plannedOrder: PlannedOrder): ReactNode {
    const { order } = plannedOrder;
    const location = `${formatDate(order.date, 'numeric')} · ${t('salesImport.row', { rowNumber: order.rowNumber })}`;
    const canOpen = category === 'needsReview';
    return (
      <ListRow
        title={getOrderDescription(order) || t('salesImport.unnamedSale')}
        subtitle={[location, describeOrder(plannedOrder, t)].filter(Boolean).join('\n')}
        value={order.grossCents === 0 ? undefined : formatMoney(order.grossCents)}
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
        renderRow={entry => ('order' in entry ? renderOrder(entry) : renderProblem(entry))}
      />
    </StackScreen>
  );
}
