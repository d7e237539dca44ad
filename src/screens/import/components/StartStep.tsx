import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { SOURCE_ICONS } from '../importIcons';
import { GUIDED_SOURCES, SourceGuideSheet, type GuidedSource } from './SourceGuideSheet';
import { UndoImportButton } from './UndoImportButton';

interface StartStepProps {
  isPicking: boolean;
  onChooseFile(): void;
}

export function StartStep({ isPicking, onChooseFile }: StartStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const today = useAppSelector(selectToday);
  const lastImport = useAppSelector(state => state.lastImport);
  const [guidedSource, setGuidedSource] = useState<GuidedSource>();

  const footer = (
    <Button
      label={t('salesImport.chooseFile')}
      icon="file-search-outline"
      isLoading={isPicking}
      onPress={onChooseFile}
    />
  );

  return (
    <StackScreen title={t('salesImport.title')}>
      <ScrollBody footer={footer}>
        {lastImport ? (
          <>
            <SectionTitle title={t('salesImport.start.lastImport')} />
            <ListCard>
              <ListRow
                icon="file-check-outline"
                tone="green"
                title={lastImport.fileName}
                subtitle={formatLongDay(lastImport.date, today)}
              />
              <UndoImportButton />
            </ListCard>
          </>
        ) : (
          <EmptyState
            icon="tray-arrow-down"
            title={t('salesImport.start.title')}
            message={t('salesImport.start.message')}
          />
        )}
        <SectionTitle title={t('salesImport.start.sources')} />
        <ListCard>
          {GUIDED_SOURCES.map(source => (
            <ListRow
              key={source}
              icon={SOURCE_ICONS[source]}
              tone="blue"
              title={t(`salesImport.guides.${source}.title`)}
              subtitle={t(`salesImport.guides.${source}.subtitle`)}
              hasChevron
              onPress={() => setGuidedSource(source)}
            />
          ))}
        </ListCard>
        <Notice tone="green" icon="shield-lock-outline" message={t('salesImport.start.privacy')} />
      </ScrollBody>
      {guidedSource && (
        <SourceGuideSheet source={guidedSource} onClose={() => setGuidedSource(undefined)} />
      )}
    </StackScreen>
  );
}
