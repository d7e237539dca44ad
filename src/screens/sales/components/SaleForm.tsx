import type { ReactNode } from 'react';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { sumAmounts } from '../../../domain/money';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveChannels, selectLastFees } from '../../../state/selectors/channels';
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
import { fillTotalAndFee } from '../saleAutofill';
import { createSaleSchema, toSaleFormValues, type SaleFormValues } from '../saleForm';
import { ProfitPreview } from './ProfitPreview';
import { SaleCostFields } from './SaleCostFields';
import { SaleMainFields } from './SaleMainFields';

export function SaleForm(props: RecordFormProps): ReactNode {
  const { recordId, saleDraft, product } = props.params;
  const sale = useEditedRecord('sales', recordId);
  const today = useAppSelector(selectToday);
  const refundedAmount = useAppSelector(state => sumAmounts(selectSaleRefunds(state, recordId)));
  const newSaleValues = useSaleDefaults(saleDraft ?? product);
  const channels = useAppSelector(selectActiveChannels);
  const lastFees = useAppSelector(selectLastFees);
  const sources = { product, channels, lastFees };
  const confirmDeletion = useDeleteSale();
  const resolvePriorRevenue = usePriorRevenueQuestion();

  function getInitialValues(): SaleFormValues {
    if (sale) {
      return toSaleFormValues(sale);
    }
    return saleDraft ? newSaleValues : fillTotalAndFee(newSaleValues, sources);
  }

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: createSaleSchema(today, refundedAmount),
    defaultValues: getInitialValues(),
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
  const autofill = useSaleAutofill(form, sources);

  const footer = (
    <>
      <ProfitPreview control={form.control} hasRefunds={refundedAmount > 0} />
      <Button {...saveButtonProps} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <SaleMainFields
        control={form.control}
        autofill={autofill}
        refundedAmount={refundedAmount}
        hasSuggestions={!sale && !saleDraft}
      />
      <SaleCostFields control={form.control} autofill={autofill} />
      {sale && <SaleRefunds sale={sale} />}
      {sale && <DeleteRecordButton {...props} onDelete={() => confirmDeletion(sale)} />}
    </ScrollBody>
  );
}
