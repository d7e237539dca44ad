import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getChannelFee, hasFee } from '../../../domain/channel';
import { MAX_CENTS, type Cents } from '../../../domain/money';
import type { Channel, Sale } from '../../../domain/records';
import { computeFee, type SaleInput } from '../../../domain/sale';
import { useAppSelector } from '../../../state/hooks';
import { toFeeValues, toPreviewAmounts, toSaleFormValues, type SaleFormValues } from '../saleForm';

export interface SaleAutofill {
  selectProduct(draft: Partial<SaleInput>): void;
  toggleChannel(channel: Channel): void;
  changeFeeType(feeType: Sale['feeType']): void;
  handleGrossChange(grossValue: Cents | null, previousGrossValue: Cents | null): void;
  handleQuantityChange(quantity: string): void;
}

/** Fills the fields that follow from a product or a channel, and never replaces a value that the user typed. */
export function useSaleAutofill(
  form: UseFormReturn<SaleFormValues, unknown, SaleInput>,
): SaleAutofill {
  const channels = useAppSelector(state => state.channels);
  /** The chosen product's price, until the user edits the total. */
  const unitPriceRef = useRef<Cents | undefined>(undefined);

  function setValues(values: Partial<SaleFormValues>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof SaleFormValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  /** Returns the selected channel if the form's fee is the one that it charges on `grossValue`. */
  function findFeeSource(grossValue: Cents | null): Channel | undefined {
    const values = form.getValues();
    const { feeType, feeValue } = toPreviewAmounts(values);
    return channels.find(channel => {
      const fee = getChannelFee(channel, grossValue ?? 0);
      return (
        channel.id === values.channelId && fee.feeType === feeType && fee.feeValue === feeValue
      );
    });
  }

  function updateChannelFee(grossValue: Cents | null, previousGrossValue: Cents | null): void {
    const channel = findFeeSource(previousGrossValue);
    if (channel && channel.fixedFee > 0) {
      setValues(toFeeValues(getChannelFee(channel, grossValue ?? 0)));
    }
  }

  return {
    selectProduct(draft) {
      const { date, activity, hasInvoice, isFromCompany, grossValue } = form.getValues();
      const isTotalTyped = grossValue !== null && unitPriceRef.current === undefined;
      setValues({ ...toSaleFormValues({ date, activity, ...draft }), hasInvoice, isFromCompany });
      if (isTotalTyped) {
        setValues({ grossValue });
        updateChannelFee(grossValue, draft.grossValue ?? null);
      } else {
        unitPriceRef.current = draft.grossValue;
      }
    },

    toggleChannel(channel) {
      const { channelId, grossValue } = form.getValues();
      const isSelecting = channel.id !== channelId;
      if (isSelecting && hasFee(channel)) {
        setValues(toFeeValues(getChannelFee(channel, grossValue ?? 0)));
      } else if (findFeeSource(grossValue)) {
        setValues(toFeeValues({ feeType: 'percent', feeValue: 0 }));
      }
      setValues({ channelId: isSelecting ? channel.id : null });
    },

    changeFeeType(feeType) {
      const amounts = toPreviewAmounts(form.getValues());
      if (feeType !== amounts.feeType) {
        setValues(
          toFeeValues({ feeType, feeValue: feeType === 'amount' ? computeFee(amounts) : 0 }),
        );
      }
    },

    handleGrossChange(grossValue, previousGrossValue) {
      unitPriceRef.current = undefined;
      updateChannelFee(grossValue, previousGrossValue);
    },

    handleQuantityChange(quantity) {
      const grossValue = (unitPriceRef.current ?? 0) * Number(quantity);
      if (grossValue > 0 && grossValue <= MAX_CENTS) {
        updateChannelFee(grossValue, form.getValues('grossValue'));
        setValues({ grossValue });
      }
    },
  };
}
