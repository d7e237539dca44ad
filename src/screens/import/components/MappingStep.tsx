import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import {
  TABLE_FIELDS,
  type ColumnMapping,
  type TableField,
  type TableLayout,
} from '../../../services/import/types';
import { ColumnSheet } from './ColumnSheet';

const REQUIRED_FIELDS: readonly TableField[] = ['date', 'gross'];
const OPTIONAL_FIELDS = TABLE_FIELDS.filter(field => !REQUIRED_FIELDS.includes(field));

const FIELD_ICONS: Record<TableField, IconName> = {
  date: 'calendar-outline',
  gross: 'cash',
  description: 'tag-outline',
  quantity: 'counter',
  cost: 'package-variant-closed',
  fee: 'percent-outline',
  shipping: 'truck-outline',
  packaging: 'package-variant',
  net: 'wallet-outline',
  status: 'list-status',
  orderId: 'pound',
  channel: 'storefront-outline',
  activity: 'briefcase-outline',
  invoice: 'receipt-text-outline',
  payer: 'account-outline',
};

/** A column holds one field, so the field that had `columnIndex` loses it. */
function setFieldColumn(
  mapping: ColumnMapping,
  field: TableField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}

interface MappingStepProps {
  layout: TableLayout;
  onApply(mapping: ColumnMapping): void;
  onBack(): void;
}

export function MappingStep({ layout, onApply, onBack }: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(layout.mapping);
  const [editedField, setEditedField] = useState<TableField>();

  function renderField(field: TableField): ReactNode {
    const columnIndex = mapping[field];
    const column = columnIndex === undefined ? undefined : layout.columns[columnIndex];
    const missingTone = REQUIRED_FIELDS.includes(field) ? 'amber' : 'neutral';
    return (
      <ListRow
        key={field}
        icon={FIELD_ICONS[field]}
        tone={column ? 'green' : missingTone}
        title={t(`salesImport.fields.${field}`)}
        subtitle={
          column
            ? [t('salesImport.mapping.column', { name: column.name }), column.example]
                .filter(Boolean)
                .join(' · ')
            : t('salesImport.mapping.noColumn')
        }
        hasChevron
        onPress={() => setEditedField(field)}
      />
    );
  }

  const footer = (
    <Button
      label={t('salesImport.mapping.apply')}
      isDisabled={REQUIRED_FIELDS.some(field => mapping[field] === undefined)}
      onPress={() => onApply(mapping)}
    />
  );

  return (
    <StackScreen
      title={t('salesImport.mapping.title')}
      subtitle={t('salesImport.mapping.subtitle')}
      onBack={onBack}
    >
      <ScrollBody footer={footer}>
        <SectionTitle title={t('salesImport.mapping.required')} />
        <ListCard>{REQUIRED_FIELDS.map(renderField)}</ListCard>
        <SectionTitle title={t('salesImport.mapping.optional')} />
        <ListCard>{OPTIONAL_FIELDS.map(renderField)}</ListCard>
      </ScrollBody>
      {editedField && (
        <ColumnSheet
          title={t(`salesImport.fields.${editedField}`)}
          columns={layout.columns}
          selectedIndex={mapping[editedField]}
          onSelect={columnIndex => {
            setMapping(setFieldColumn(mapping, editedField, columnIndex));
            setEditedField(undefined);
          }}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </StackScreen>
  );
}
