import { useStackNavigation, type RecordFormParams } from '../../routes';

/** Returns a function that opens the refund form. It pushes, because a sale's form has the same route name. */
export function useOpenRefundForm(): (
  params: Pick<RecordFormParams, 'recordId' | 'saleId'>,
) => void {
  const navigation = useStackNavigation();
  return params => {
    // A double tap would otherwise push two forms.
    if (navigation.isFocused()) {
      navigation.push('RecordForm', { ...params, kind: 'refunds' });
    }
  };
}
