import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import type { Profile } from '../../../domain/records';
import { TAX_ID_NAMES, getProfileTaxId } from '../../../domain/taxId';
import { useStackNavigation } from '../../routes';

/** Opens the profile while the report's header lacks the CNPJ or CPF, as it can after a mode switch. */
export function MissingTaxIdNotice({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (getProfileTaxId(profile)) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="card-account-details-outline"
      message={t('reports.missingTaxId', { name: TAX_ID_NAMES[profile.mode] })}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
