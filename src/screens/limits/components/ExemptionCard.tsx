import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Button } from '../../../components/ui/Button';
import type { IncomeTaxEstimate } from '../../../domain/tax/incomeTax';
import { formatMoney } from '../../../i18n/formatters';
import { useSaveLimit } from '../hooks/useSaveLimit';

interface ExemptionCardProps {
  estimate: IncomeTaxEstimate;
  /** Offers the exemption as the owner's limit. */
  isOffered: boolean;
}

export function ExemptionCard({ estimate, isOffered }: ExemptionCardProps): ReactNode {
  const { t } = useTranslation();
  const saveLimit = useSaveLimit();
  return (
    <ListCard>
      <ListRow
        icon="scale-balance"
        tone="indigo"
        title={t('limits.income.exemption')}
        subtitle={estimate.source}
        value={formatMoney(estimate.legalExemption)}
      />
      {isOffered && (
        <Button
          variant="text"
          size="small"
          label={t('limits.income.useAsLimit')}
          onPress={() => saveLimit({ monthlyExemption: estimate.legalExemption })}
        />
      )}
    </ListCard>
  );
}
