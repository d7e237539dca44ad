import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Button } from './Button';

export type FileAction = 'save' | 'share';

interface FileActionsProps {
  shareLabel: string;
  /** The action in progress. Its button shows a spinner, and both are disabled. */
  runningAction?: FileAction | null;
  isDisabled?: boolean;
  onAction(action: FileAction): void;
}

/** A footer's buttons to save a file on the device or share it. They stack when their labels do not fit on one line. */
export function FileActions({
  shareLabel,
  runningAction,
  isDisabled,
  onAction,
}: FileActionsProps): ReactNode {
  const { t } = useTranslation();
  const areButtonsDisabled = isDisabled || Boolean(runningAction);
  return (
    <View style={styles.row}>
      <View style={styles.save}>
        <Button
          label={t('common.save')}
          variant="tonal"
          icon="tray-arrow-down"
          isDisabled={areButtonsDisabled}
          isLoading={runningAction === 'save'}
          onPress={() => onAction('save')}
        />
      </View>
      <View style={styles.share}>
        <Button
          label={shareLabel}
          icon="share-variant-outline"
          isDisabled={areButtonsDisabled}
          isLoading={runningAction === 'share'}
          onPress={() => onAction('share')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  save: { flexGrow: 1 },
  share: { flexGrow: 3, maxWidth: '100%' },
});
