import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { hasKnownFee } from '../../../domain/channel';
import type { Product } from '../../../domain/repeatSale';
import { convertFee, type Fee, type SaleInput } from '../../../domain/sale';
import {
  FEE_FIELDS,
  fillProduct,
  fillTotalAndFee,
  listCustomFeeFields,
  type AutofillSources,
  type SaleField,
} from '../saleAutofill';
import { toFeeValues, toPreviewAmounts, type SaleFormValues } from '../saleForm';

export interface SaleAutofill {
  /** Also fills the fields that the user emptied. */
  selectProduct(product: Product): void;
  /** Selecting a channel whose fee is known also replaces an edited fee. */
  toggleChannel(channelId: string): void;
  changeFeeType(feeType: Fee['feeType']): void;
}

/** Fills the fields that follow from the product, the quantity and the channel, until the user edits them. */
export function useSaleAutofill(
  form: UseFormReturn<SaleFormValues, unknown, SaleInput>,
  sources: AutofillSources,
): SaleAutofill {
  const productRef = useRef(sources.product);
  const [editedFields] = useState(() => new Set(listCustomFeeFields(form.getValues(), sources)));

  function updateValues(changes: Partial<SaleFormValues> = {}): void {
    const values = fillTotalAndFee(
      { ...form.getValues(), ...changes },
      { ...sources, product: productRef.current },
      editedFields,
    );
    for (const field of Object.keys(values) as SaleField[]) {
      if (values[field] !== form.getValues(field)) {
        form.setValue(field, values[field], {
          shouldDirty: true,
          shouldValidate: form.formState.isSubmitted,
        });
      }
    }
  }

  const handleEdit = useEffectEvent((field: SaleField) => {
    editedFields.add(field);
    updateValues();
  });
  useEffect(() => {
    // Only the user's input has the type `change`; `setValue` has none.
    const { unsubscribe } = form.watch((_values, { name, type }) => {
      if (name && type === 'change') {
        handleEdit(name);
      }
    });
    return unsubscribe;
  }, [form]);

  return {
    selectProduct(product) {
      productRef.current = product;
      for (const field of editedFields) {
        const value = form.getValues(field);
        if (value === null || value === '') {
          editedFields.delete(field);
        }
      }
      updateValues(fillProduct(form.getValues(), product, editedFields));
    },

    toggleChannel(channelId) {
      const isSelecting = channelId !== form.getValues('channelId');
      const channel = sources.channels.find(({ id }) => id === channelId);
      editedFields.add('channelId');
      if (isSelecting && channel && hasKnownFee(channel)) {
        FEE_FIELDS.forEach(field => editedFields.delete(field));
      }
      updateValues({ channelId: isSelecting ? channelId : null });
    },

    changeFeeType(feeType) {
      const amounts = toPreviewAmounts(form.getValues());
      if (feeType !== amounts.feeType) {
        editedFields.add(feeType === 'amount' ? 'feeAmount' : 'feePercent');
        updateValues(toFeeValues(convertFee(amounts, feeType)));
      }
    },
  };
}
