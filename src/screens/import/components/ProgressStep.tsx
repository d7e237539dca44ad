import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconMessage } from '../../../components/ui/IconMessage';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';

interface ProgressStepProps {
  fileName: string;
  /** The fraction that is read. Undefined while saving, which is one step and cannot be cancelled. */
  progress?: number;
  onCancel?(): void;
}

export function ProgressStep({ fileName, progress, onCancel }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(progress === undefined ? 'salesImport.saving' : 'salesImport.reading');
  return (
    <StackScreen title={t('salesImport.title')} onBack={onCancel}>
      <ScrollBody
        isCentered
        footer={
          onCancel && <Button label={t('common.cancel')} variant="neutral" onPress={onCancel} />
        }
      >
        <Card>
          <IconMessage icon="file-table-outline" tone="green" title={title} message={fileName} />
          {progress === undefined ? (
            <ActivityIndicator aria-label={title} color={colors.primary} />
          ) : (
            <>
              <ProgressBar label={title} fraction={progress} />
              <Text aria-hidden isTabular variant="label" color="secondary" align="center">
                {Math.round(progress * 100)}%
              </Text>
            </>
          )}
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}
