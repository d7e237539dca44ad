import { useState } from 'react';
import type { Ledger, RecordByKind, RecordKind } from '../../../domain/storedData';
import { useAppStore } from '../../../state/hooks';
import { findRecord } from '../../../state/selectors/records';

/** Returns the record as it was when the form opened, so the form does not change while a deletion closes it. */
export function useEditedRecord<Kind extends RecordKind>(
  kind: Kind,
  recordId: string | undefined,
): RecordByKind[Kind] | undefined {
  const ledger: Ledger = useAppStore().getState();
  const [record] = useState(() => findRecord<RecordByKind[Kind]>(ledger[kind], recordId));
  return record;
}
