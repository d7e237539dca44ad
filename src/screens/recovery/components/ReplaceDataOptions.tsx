import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';

/** The two ways forward for an owner who cannot open the stored data. */
export function ReplaceDataOptions({
  onRestore,
  onErase,
}: {
  onRestore(): void;
  onErase(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="backup-restore"
        tone="blue"
        title={t('recovery.restore')}
        subtitle={t('recovery.restoreDetail')}
        hasChevron
        onPress={onRestore}
      />
      <ListRow
        icon="trash-can-outline"
        tone="red"
        title={t('erase.title')}
        titleColor="red"
        subtitle={t('recovery.eraseDetail')}
        hasChevron
        onPress={onErase}
      />
    </ListCard>
  );
}
