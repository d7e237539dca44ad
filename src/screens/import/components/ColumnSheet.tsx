import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Icon } from '../../../components/ui/Icon';
import type { TableColumn } from '../../../services/import/types';
import { SPACING } from '../../../theme/spacing';

interface ColumnSheetProps {
  title: string;
  columns: readonly TableColumn[];
  selectedIndex: number | undefined;
  onSelect(columnIndex: number | undefined): void;
  onClose(): void;
}

export function ColumnSheet({
  title,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();

  function renderOption({ name, example }: TableColumn, columnIndex?: number): ReactNode {
    const isSelected = columnIndex === selectedIndex;
    return (
      <ListRow
        key={columnIndex}
        role="radio"
        aria-checked={isSelected}
        title={name}
        subtitle={example}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'tertiary'}
          />
        }
        onPress={() => onSelect(columnIndex)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {renderOption({ name: t('salesImport.mapping.noColumn') })}
        {columns.map(renderOption)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.lg },
});
