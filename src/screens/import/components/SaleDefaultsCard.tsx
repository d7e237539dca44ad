import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { SaleDefaults } from '../../../domain/import/importRecords';
import { ACTIVITIES } from '../../../domain/records';

interface SaleDefaultsCardProps {
  /** The fields that the file leaves to the owner. */
  fields: readonly (keyof SaleDefaults)[];
  defaults: SaleDefaults;
  onChange(defaults: SaleDefaults): void;
}

export const SaleDefaultsCard = memo(function SaleDefaultsCard({
  fields,
  defaults,
  onChange,
}: SaleDefaultsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('salesImport.review.defaults')} />
      <Card>
        {fields.includes('activity') && (
          <SegmentedControl
            label={t('common.activity')}
            options={ACTIVITIES.map(value => ({ value, label: t(`common.activities.${value}`) }))}
            value={defaults.activity}
            onChange={activity => onChange({ ...defaults, activity })}
          />
        )}
        {fields.includes('hasInvoice') && (
          <ChipRow variant="wrap">
            <Chip
              role="checkbox"
              label={t('common.withInvoice')}
              isSelected={defaults.hasInvoice}
              onPress={() => onChange({ ...defaults, hasInvoice: !defaults.hasInvoice })}
            />
          </ChipRow>
        )}
      </Card>
    </>
  );
});
