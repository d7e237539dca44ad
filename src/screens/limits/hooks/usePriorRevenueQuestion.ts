import type { UnknownAction } from '@reduxjs/toolkit';
import type { Sale } from '../../../domain/records';
import type { SaleInput } from '../../../domain/sale';

// PENDING: resolves the actions to commit with the sale, or null to stay on the form.
export function usePriorRevenueQuestion(): (
  input: SaleInput,
  previousSale: Sale | undefined,
) => Promise<UnknownAction[] | null> {
  return async () => [];
}
