import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { getDefaultActivity, type SaleDefaults } from '../../../domain/import/importRecords';
import type { PlanSummary } from '../../../domain/import/planSummary';
import { createCostResolver, type CostAnswers } from '../../../domain/import/productCosts';
import type { ParsedFile } from '../../../services/import/types';
import { useAppSelector } from '../../../state/hooks';
import { selectProfile } from '../../../state/selectors/profile';
import type { ImportRequest } from '../../../state/thunks/salesImport';
import { useImportPlan } from '../hooks/useImportPlan';
import { usePriorRevenueReplacement } from '../hooks/usePriorRevenueReplacement';
import type { ReviewCategory } from '../importIcons';
import { CategoryList } from './CategoryList';
import { FileCard } from './FileCard';
import { ProductCostList } from './ProductCostList';
import { ReviewSummary } from './ReviewSummary';
import { SaleDefaultsCard } from './SaleDefaultsCard';

interface ReviewStepProps {
  file: ParsedFile;
  costAnswers: CostAnswers;
  onChangeCosts: Dispatch<SetStateAction<CostAnswers>>;
  /** Undefined for a marketplace export. */
  onMapColumns?(): void;
  onImport(request: Omit<ImportRequest, 'fileName'>, summary: PlanSummary): Promise<void>;
  onBack(): void;
}

export function ReviewStep({
  file,
  costAnswers,
  onChangeCosts,
  onMapColumns,
  onImport,
  onBack,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { activities } = useAppSelector(selectProfile);
  const [defaults, setDefaults] = useState<SaleDefaults>({
    activity: getDefaultActivity(file.source, activities),
    hasInvoice: false,
  });
  const [openCategory, setOpenCategory] = useState<ReviewCategory>();
  const { plan, summary, products } = useImportPlan(file, defaults.activity);
  const requestReplacement = usePriorRevenueReplacement();

  const [importSales] = useAsyncAction(async () => {
    const replacement = await requestReplacement(plan, defaults);
    if (replacement) {
      await onImport(
        { plan, defaults, ...replacement, resolveCost: createCostResolver(products, costAnswers) },
        summary,
      );
    }
  });

  if (openCategory) {
    return (
      <CategoryList
        category={openCategory}
        plan={plan}
        summary={summary}
        defaults={defaults}
        onBack={() => setOpenCategory(undefined)}
      />
    );
  }

  const unusedColumnNames = file.layout?.unusedColumnNames ?? [];
  const importLabel =
    summary.newSaleCount > 0
      ? t('salesImport.review.import', { count: summary.newSaleCount })
      : t('salesImport.review.saveChanges');
  const footer = summary.hasChanges ? (
    <Button label={importLabel} onPress={importSales} />
  ) : (
    <Button label={t('salesImport.chooseOtherFile')} variant="tonal" onPress={onBack} />
  );

  return (
    <StackScreen
      title={t('salesImport.review.title')}
      subtitle={summary.hasChanges ? t('salesImport.nothingSaved') : undefined}
      onBack={onBack}
    >
      <ScrollBody footer={footer}>
        <FileCard file={file} period={summary.period} onMapColumns={onMapColumns} />
        {unusedColumnNames.length > 0 && (
          <Notice
            tone="amber"
            icon="table-question"
            title={t('salesImport.mapping.unused.title', { names: unusedColumnNames.join(', ') })}
            message={t('salesImport.mapping.unused.message')}
            onPress={onMapColumns}
          />
        )}
        <ReviewSummary
          summary={summary}
          problems={plan.problems}
          onOpenCategory={setOpenCategory}
        />
        {summary.unstatedFields.length > 0 && (
          <SaleDefaultsCard
            fields={summary.unstatedFields}
            defaults={defaults}
            onChange={setDefaults}
          />
        )}
        {products.length > 0 && (
          <ProductCostList
            products={products}
            answers={costAnswers}
            note={t('salesImport.costs.reviewNote')}
            onChange={onChangeCosts}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
