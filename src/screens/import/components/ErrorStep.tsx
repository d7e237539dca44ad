import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import type { ImportError } from '../../../services/import/importError';

interface ErrorStepProps {
  error: ImportError;
  isPicking: boolean;
  onChooseFile(): void;
  /** Undefined when no column mapping can resolve the error. */
  onMapColumns?(): void;
  onBack(): void;
}

export function ErrorStep({
  error,
  isPicking,
  onChooseFile,
  onMapColumns,
  onBack,
}: ErrorStepProps): ReactNode {
  const { t } = useTranslation();
  // A cancelled reading returns to the start, so it has no message of its own.
  const code = error.code === 'cancelled' ? 'unreadable' : error.code;

  const footer = (
    <>
      {onMapColumns && <Button label={t('salesImport.mapping.open')} onPress={onMapColumns} />}
      <Button
        label={t('salesImport.chooseOtherFile')}
        variant={onMapColumns ? 'text' : 'primary'}
        isLoading={isPicking}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <StackScreen
      title={t('salesImport.title')}
      subtitle={t('salesImport.nothingChanged')}
      onBack={onBack}
    >
      <ScrollBody isCentered footer={footer}>
        <IconMessage
          size="hero"
          icon={onMapColumns ? 'table-question' : 'file-alert-outline'}
          tone={onMapColumns ? 'amber' : 'red'}
          title={t(`salesImport.errors.${code}.title`)}
          message={t(`salesImport.errors.${code}.message`, { rowNumber: error.details.rowNumber })}
        />
      </ScrollBody>
    </StackScreen>
  );
}
