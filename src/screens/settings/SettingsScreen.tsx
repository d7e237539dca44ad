import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { formatTaxId, getProfileTaxId } from '../../domain/taxId';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectProfile, selectSecurity } from '../../state/selectors/profile';
import { securityUpdated } from '../../state/slices/security';
import { commitActions } from '../../state/thunks/commit';
import { BackupRow } from '../backup/components/BackupRow';
import { BiometricsRow } from '../lock/components/BiometricsRow';
import { ModeSwitch } from '../profile/components/ModeSwitch';
import type { ScreenProps } from '../routes';
import { PreferencesCard } from './components/PreferencesCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const { mode, displayName } = profile;
  const { biometricEnabled } = useAppSelector(selectSecurity);
  const taxId = getProfileTaxId(profile);

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollBody>
        <ListCard>
          <ListRow
            icon={MODE_ICONS[mode]}
            tone="green"
            title={displayName}
            subtitle={`${mode} · ${taxId ? formatTaxId(mode, taxId) : t('settings.completeProfile')}`}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </ListCard>

        <SectionTitle title={t('settings.sections.business')} />
        <ListCard>
          <ListRow
            icon="swap-horizontal"
            tone="indigo"
            title={t('common.mode')}
            trailing={<ModeSwitch variant="surface" />}
          />
          <ListRow
            icon="gauge"
            tone="indigo"
            title={t('settings.limits')}
            subtitle={t(`settings.limitsDetail.${mode}`)}
            hasChevron
            onPress={() => navigation.navigate('Limits')}
          />
          <ListRow
            icon="percent-outline"
            tone="indigo"
            title={t('settings.channels')}
            subtitle={t('settings.channelsDetail')}
            hasChevron
            onPress={() => navigation.navigate('Channels')}
          />
        </ListCard>

        <SectionTitle title={t('settings.sections.security')} />
        <ListCard>
          <ListRow
            icon="dialpad"
            tone="blue"
            title={t('settings.changePin')}
            hasChevron
            onPress={() => navigation.navigate('ChangePin')}
          />
          <BiometricsRow
            isEnabled={biometricEnabled}
            onChange={isEnabled =>
              dispatch(commitActions(securityUpdated({ biometricEnabled: isEnabled })))
            }
          />
        </ListCard>

        <SectionTitle title={t('settings.sections.data')} />
        <ListCard>
          <BackupRow />
          <ListRow
            icon="backup-restore"
            tone="green"
            title={t('recovery.restore')}
            subtitle={t('recovery.restoreDetail')}
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
          <ListRow
            icon="file-table-outline"
            tone="green"
            title={t('settings.export')}
            subtitle={t('settings.exportDetail')}
            hasChevron
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>

        <SectionTitle title={t('settings.sections.preferences')} />
        <PreferencesCard />

        <SectionTitle title={t('settings.sections.help')} />
        <ListCard>
          <ListRow
            icon="book-open-page-variant-outline"
            title={t('settings.guide')}
            subtitle={t('settings.guideDetail')}
            hasChevron
            onPress={() => navigation.navigate('Guide')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>

        <ListCard>
          <ListRow
            icon="trash-can-outline"
            tone="red"
            title={t('erase.title')}
            titleColor="red"
            hasChevron
            onPress={() => navigation.navigate('Erase')}
          />
        </ListCard>
      </ScrollBody>
    </StackScreen>
  );
}
