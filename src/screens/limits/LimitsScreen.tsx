import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Notice } from '../../components/ui/Notice';
import { getYear } from '../../domain/dates';
import { listCeilingYears } from '../../domain/tax/ceiling';
import { formatMoney } from '../../i18n/formatters';
import { useAppSelector } from '../../state/hooks';
import { selectProfile } from '../../state/selectors/profile';
import { selectToday } from '../../state/selectors/session';
import { CeilingRow } from './components/CeilingRow';
import { CeilingSheet } from './components/CeilingSheet';
import { MonthlyLimitSheet } from './components/MonthlyLimitSheet';

function CeilingSection(): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { openingDate = today } = useAppSelector(selectProfile);
  const [editedYear, setEditedYear] = useState<number | null>(null);
  return (
    <>
      <SectionTitle title={t('limits.settings.ceilingSection')} />
      <ListCard>
        {listCeilingYears(openingDate, getYear(today) + 1).map(year => (
          <CeilingRow key={year} year={year} onPress={() => setEditedYear(year)} />
        ))}
      </ListCard>
      {editedYear !== null && (
        <CeilingSheet year={editedYear} onClose={() => setEditedYear(null)} />
      )}
    </>
  );
}

export function LimitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { mode, monthlyExemption } = useAppSelector(selectProfile);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <StackScreen title={t('limits.settings.title')}>
      <ScrollBody>
        {mode === 'MEI' && <CeilingSection />}
        <SectionTitle title={t('limits.settings.incomeSection')} />
        <ListCard>
          <ListRow
            icon={MODE_ICONS.CPF}
            tone={mode === 'CPF' ? 'green' : 'neutral'}
            title={formatMoney(monthlyExemption)}
            subtitle={t('profile.limit.CPF')}
            hasChevron
            onPress={() => setIsEditing(true)}
          />
        </ListCard>
        <Notice tone="indigo" icon="bell-outline" message={t('limits.settings.explanation')} />
      </ScrollBody>
      {isEditing && <MonthlyLimitSheet onClose={() => setIsEditing(false)} />}
    </StackScreen>
  );
}
