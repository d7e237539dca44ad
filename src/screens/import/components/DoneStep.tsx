import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import { Notice } from '../../../components/ui/Notice';
import { getMonth } from '../../../domain/dates';
import type { PlanSummary } from '../../../domain/import/planSummary';
import { useAppSelector } from '../../../state/hooks';
import { selectMissingCostCount } from '../../../state/selectors/sales';
import { useStackNavigation } from '../../routes';
import { MissingCostNotice } from './MissingCostNotice';
import { NewSalesTiles } from './NewSalesTiles';
import { UndoImportButton } from './UndoImportButton';

interface DoneStepProps {
  summary: PlanSummary;
  onRestart(): void;
  onUndone(): void;
  onReopenReview(): void;
}

export function DoneStep({
  summary,
  onRestart,
  onUndone,
  onReopenReview,
}: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const missingCostCount = useAppSelector(selectMissingCostCount);
  const hasWriteError = useAppSelector(state => state.session.hasWriteError);
  const { newSaleCount, newRefundCount, pendingCount, period } = summary;

  function openSales(): void {
    navigation.popTo('Tabs', {
      screen: 'Sales',
      params: period && { month: getMonth(period.lastDate) },
    });
  }

  return (
    <StackScreen title={t('salesImport.title')}>
      <ScrollBody
        isCentered
        footer={<Button label={t('salesImport.done.viewSales')} onPress={openSales} />}
      >
        {hasWriteError ? (
          <IconMessage
            size="hero"
            icon="content-save-alert-outline"
            tone="red"
            title={t('errors.writeFailed.title')}
            message={t('errors.writeFailed.message')}
          />
        ) : (
          <IconMessage
            size="hero"
            icon="check"
            tone="green"
            title={
              newSaleCount > 0
                ? t('salesImport.done.imported', { count: newSaleCount })
                : t('salesImport.done.updated')
            }
            message={
              newRefundCount > 0
                ? t('salesImport.done.refunds', { count: newRefundCount })
                : t('salesImport.done.message')
            }
          />
        )}
        <NewSalesTiles summary={summary} />
        <MissingCostNotice saleCount={missingCostCount} />
        {pendingCount > 0 && (
          <Notice
            tone="blue"
            icon="eye-outline"
            message={t('salesImport.done.pending', { count: pendingCount })}
            onPress={onReopenReview}
          />
        )}
        <Button
          label={t('salesImport.done.importAnother')}
          variant="tonal"
          size="small"
          onPress={onRestart}
        />
        <UndoImportButton onUndone={onUndone} />
      </ScrollBody>
    </StackScreen>
  );
}
