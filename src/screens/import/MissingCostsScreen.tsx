import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useSaveFeedback } from '../../components/hooks/useSaveFeedback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { listRecords } from '../../domain/collection';
import {
  countSalesWithCost,
  createCostResolver,
  listProducts,
  NO_COST_ANSWERS,
} from '../../domain/import/productCosts';
import { hasMissingCost } from '../../domain/sale';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectMissingCostCount, selectSales } from '../../state/selectors/sales';
import { fillMissingCosts } from '../../state/thunks/salesImport';
import { ProductCostList } from './components/ProductCostList';

export function MissingCostsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const sales = useAppSelector(selectSales);
  const missingCostCount = useAppSelector(selectMissingCostCount);
  const [answers, setAnswers] = useState(NO_COST_ANSWERS);
  const { closeScreen } = useDiscardGuard(answers !== NO_COST_ANSWERS);

  const products = useMemo(() => {
    const allSales = listRecords(sales);
    return listProducts(allSales.filter(hasMissingCost), allSales);
  }, [sales]);
  const answeredCount = countSalesWithCost(products, answers);

  const [saveCosts, isSaving] = useAsyncAction(async () => {
    const resolveCost = createCostResolver(products, answers);
    setAnswers(NO_COST_ANSWERS);
    reportSave(
      await dispatch(fillMissingCosts(resolveCost)),
      t('salesImport.costs.saved', { count: answeredCount }),
    );
  });

  if (products.length === 0) {
    return (
      <StackScreen title={t('salesImport.costs.title')}>
        <ScrollBody>
          <EmptyState
            icon="check"
            title={t('salesImport.costs.complete.title')}
            message={t('salesImport.costs.complete.message')}
            action={{ label: t('common.continue'), onPress: closeScreen }}
          />
        </ScrollBody>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('salesImport.costs.title')}
      subtitle={t('sales.missingCost.title', { count: missingCostCount })}
    >
      <ScrollBody
        footer={
          <Button
            label={t('salesImport.costs.save')}
            isDisabled={answeredCount === 0}
            isLoading={isSaving}
            onPress={saveCosts}
          />
        }
      >
        <ProductCostList
          products={products}
          answers={answers}
          note={t('salesImport.costs.note')}
          onChange={setAnswers}
        />
      </ScrollBody>
    </StackScreen>
  );
}
