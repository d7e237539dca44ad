import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useSaveFeedback } from '../../components/hooks/useSaveFeedback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectProfile } from '../../state/selectors/profile';
import { selectToday } from '../../state/selectors/session';
import { saveProfile } from '../../state/thunks/setup';
import { ActivitiesField } from './components/ActivitiesField';
import { ProfileFields } from './components/ProfileFields';
import { buildProfileFormValues, createProfileSchema } from './profileForm';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const profile = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  const form = useForm({
    defaultValues: buildProfileFormValues(profile.mode, today, profile),
    resolver: zodResolver(createProfileSchema(today, profile)),
  });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(async answers => {
      reportSave(await dispatch(saveProfile(answers)), t('profile.saved'));
      closeScreen();
    }),
  );

  return (
    <StackScreen title={t('profile.title')}>
      <ScrollBody
        footer={<Button label={t('common.save')} isLoading={isSaving} onPress={handleSave} />}
      >
        <ProfileFields control={form.control} />
        <ActivitiesField control={form.control} />
      </ScrollBody>
    </StackScreen>
  );
}
