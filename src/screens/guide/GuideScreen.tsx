import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Divider } from '../../components/lists/Divider';
import { FigureRow } from '../../components/lists/FigureRow';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { GuideCard } from './components/GuideCard';

const TOPICS = ['importing', 'formalizing'] as const;
const IMPORT_RATES = ['small', 'large', 'outside', 'state'] as const;

const SECTIONS = {
  importing: [
    { key: 'importing.resale', icon: 'storefront-outline', tone: 'green' },
    { key: 'importing.tax', icon: 'percent-outline', tone: 'red' },
    { key: 'importing.limit', icon: 'airplane', tone: 'blue' },
    { key: 'importing.approval', icon: 'check-decagram-outline', tone: 'indigo' },
    { key: 'importing.cost', icon: 'calculator-variant-outline', tone: 'green' },
  ],
  formalizing: [
    { key: 'formalizing.when', icon: 'repeat', tone: 'amber' },
    { key: 'formalizing.who', icon: 'account-check-outline', tone: 'blue' },
    { key: 'formalizing.how', icon: 'store-plus-outline', tone: 'green' },
    { key: 'formalizing.duties', icon: 'calendar-check-outline', tone: 'indigo' },
    { key: 'formalizing.invoices', icon: 'receipt-text-outline', tone: 'blue' },
  ],
} as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('importing');
  const options = TOPICS.map(value => ({ value, label: t(`guide.${value}.tab`) }));

  return (
    <StackScreen
      title={t('guide.title')}
      subtitle={t('guide.date')}
      headerContent={
        <SegmentedControl
          variant="gradient"
          label={t('guide.topic')}
          options={options}
          value={topic}
          onChange={setTopic}
        />
      }
    >
      <ScrollBody key={topic}>
        {topic === 'importing' && (
          <Notice
            tone="amber"
            icon="alert-outline"
            title={t('guide.notice.title')}
            message={t('guide.notice.message')}
          />
        )}
        {SECTIONS[topic].map(({ key, icon, tone }) => (
          <GuideCard
            key={key}
            icon={icon}
            tone={tone}
            title={t(`guide.${key}.title`)}
            body={t(`guide.${key}.body`)}
          >
            {key === 'importing.tax' && (
              <>
                <Divider />
                {IMPORT_RATES.map(rate => (
                  <FigureRow
                    key={rate}
                    label={t(`guide.rates.${rate}.label`)}
                    value={t(`guide.rates.${rate}.value`)}
                  />
                ))}
              </>
            )}
          </GuideCard>
        ))}
        {topic === 'formalizing' && <Notice tone="neutral" message={t('guide.notice.message')} />}
      </ScrollBody>
    </StackScreen>
  );
}
