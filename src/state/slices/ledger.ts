import { createAction, type Reducer } from '@reduxjs/toolkit';
import { applyChanges, createCollection, type Collection } from '../../domain/collection';
import type { LedgerChanges, RecordByKind, RecordKind } from '../../domain/storedData';

/** The only action that changes dated records. One action can change several kinds, which are then stored together. */
export const ledgerChanged = createAction<LedgerChanges>('ledger/changed');

/** A plain reducer, because immer would walk and freeze every stored record on the first edit. */
export function createCollectionReducer<Kind extends RecordKind>(
  kind: Kind,
): Reducer<Collection<RecordByKind[Kind]>> {
  return (collection = createCollection(), action) => {
    const changes = ledgerChanged.match(action) ? action.payload[kind] : undefined;
    return changes ? applyChanges<RecordByKind[Kind]>(collection, changes) : collection;
  };
}
