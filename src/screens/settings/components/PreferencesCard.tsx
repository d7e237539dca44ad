import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferencesUpdated } from '../../../state/slices/preferences';
import { commitActions } from '../../../state/thunks/commit';
import { NotificationsRow } from '../../alerts/components/NotificationsRow';
import { ChoiceRow } from './ChoiceRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'pt-BR', 'en'] as const;

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <ListCard>
      <NotificationsRow />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={theme => dispatch(commitActions(preferencesUpdated({ theme })))}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
        value={preferences.language}
        onChange={language => dispatch(commitActions(preferencesUpdated({ language })))}
      />
    </ListCard>
  );
}
