import type { ReactNode } from 'react';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { sumAmounts } from '../../../domain/money';
import { useAppSelector } from '../../../state/hooks';
import { selectSaleRefunds } from '../../../state/selectors/records';
import { selectToday } from '../../../state/selectors/session';
import { addSale, editSale } from '../../../state/thunks/sales';
import { usePriorRevenueQuestion } from '../../limits/hooks/usePriorRevenueQuestion';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useRecordForm, type RecordFormProps } from '../../records/hooks/useRecordForm';
import { SaleRefunds } from '../../refunds/components/SaleRefunds';
import { useDeleteSale } from '../hooks/useDeleteSale';
import { useSaleAutofill } from '../hooks/useSaleAutofill';
import { useSaleDefaults } from '../hooks/useSaleDefaults';
import { createSaleSchema, toSaleFormValues } from '../saleForm';
import { ProfitPreview } from './ProfitPreview';
import { SaleCostFields } from './SaleCostFields';
import { SaleMainFields } from './SaleMainFields';

export function SaleForm(props: RecordFormProps): ReactNode {
  const { recordId, saleDraft } = props.params;
  const sale = useEditedRecord('sales', recordId);
  const today = useAppSelector(selectToday);
  const refundedAmount = useAppSelector(state => sumAmounts(selectSaleRefunds(state, recordId)));
  const newSaleValues = useSaleDefaults(saleDraft);
  const confirmDeletion = useDeleteSale();
  const resolvePriorRevenue = usePriorRevenueQuestion();

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: createSaleSchema(today, refundedAmount),
    defaultValues: sale ? toSaleFormValues(sale) : newSaleValues,
    async prepareSave(input) {
      const actions = await resolvePriorRevenue(input, sale);
      if (!actions) {
        return null;
      }
      return sale
        ? editSale(sale, input, ...actions)
        : addSale({ ...saleDraft, ...input }, ...actions);
    },
  });
  const autofill = useSaleAutofill(form);

  const footer = (
    <>
      <ProfitPreview control={form.control} />
      <Button {...saveButtonProps} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <SaleMainFields
        control={form.control}
        autofill={autofill}
        refundedAmount={refundedAmount}
        hasSuggestions={!sale}
      />
      <SaleCostFields control={form.control} autofill={autofill} />
      {sale && <SaleRefunds sale={sale} />}
      {sale && <DeleteRecordButton {...props} onDelete={() => confirmDeletion(sale)} />}
    </ScrollBody>
  );
}
