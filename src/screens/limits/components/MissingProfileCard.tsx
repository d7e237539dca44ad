import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../../components/icons';
import { Notice } from '../../../components/ui/Notice';
import type { Mode } from '../../../domain/records';
import { useStackNavigation } from '../../routes';

/** Asks for the profile fields that `mode` needs. */
export function MissingProfileCard({ mode }: { mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Notice
      tone="indigo"
      icon={MODE_ICONS[mode]}
      title={t(`limits.missingProfile.title.${mode}`)}
      message={t(`limits.missingProfile.message.${mode}`)}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
