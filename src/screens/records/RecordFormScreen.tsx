import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useIsHeightLimited } from '../../components/hooks/useIsHeightLimited';
import { StackScreen } from '../../components/layout/StackScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { RECORD_KINDS, type RecordKind } from '../../domain/storedData';
import { ExpenseForm } from '../expenses/components/ExpenseForm';
import { RefundForm } from '../refunds/components/RefundForm';
import type { RecordFormParams, ScreenProps } from '../routes';
import { SaleForm } from '../sales/components/SaleForm';
import { WithdrawalForm } from '../treasury/components/WithdrawalForm';
import type { RecordFormProps } from './hooks/useRecordForm';

const FORMS: Record<RecordKind, ComponentType<RecordFormProps>> = {
  sales: SaleForm,
  expenses: ExpenseForm,
  refunds: RefundForm,
  withdrawals: WithdrawalForm,
};

/** Adds a record of any kind, or edits one. */
export function RecordFormScreen({ route }: ScreenProps<'RecordForm'>): ReactNode {
  const { t } = useTranslation();
  const [params, setParams] = useState(route.params);
  const [isDirty, setIsDirty] = useState(false);
  const { confirmDiscard, closeScreen } = useDiscardGuard(isDirty);
  const isHeightLimited = useIsHeightLimited();
  const isEditing = params.recordId !== undefined;
  const Form = FORMS[params.kind];

  async function switchForm(nextParams: RecordFormParams): Promise<void> {
    if (nextParams.kind !== params.kind && (await confirmDiscard())) {
      setParams(nextParams);
    }
  }

  const kindOptions = RECORD_KINDS.map(kind => ({ value: kind, label: t(`records.${kind}.name`) }));
  return (
    <StackScreen
      title={t(`records.${params.kind}.${isEditing ? 'editTitle' : 'addTitle'}`)}
      headerContent={
        !isEditing &&
        !isHeightLimited && (
          <SegmentedControl
            variant="gradient"
            label={t('records.kind')}
            options={kindOptions}
            value={params.kind}
            onChange={kind => switchForm({ kind })}
          />
        )
      }
    >
      <Form
        params={params}
        onDirtyChange={setIsDirty}
        onSwitch={switchForm}
        onClose={closeScreen}
      />
    </StackScreen>
  );
}
