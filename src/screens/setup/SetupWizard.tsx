import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../components/forms/OptionCard';
import { MODE_ICONS } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Headline } from '../../components/ui/Headline';
import { MODES, type Mode } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/session';
import { completeSetup, type ProfileAnswers } from '../../state/thunks/setup';
import { ActivitiesField } from '../profile/components/ActivitiesField';
import { ProfileFields } from '../profile/components/ProfileFields';
import { buildProfileFormValues, createProfileSchema } from '../profile/profileForm';
import { ContinueFooter } from './components/ContinueFooter';
import { SECURITY_STEP_COUNT, SecuritySteps } from './components/SecuritySteps';
import { StepScreen } from './components/StepScreen';

const PROFILE_STEP_COUNT = 2;
const STEP_COUNT = PROFILE_STEP_COUNT + SECURITY_STEP_COUNT;

export function SetupWizard({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = useForm({
    defaultValues: buildProfileFormValues('MEI', today),
    resolver: zodResolver(createProfileSchema(today)),
  });
  const mode = form.watch('mode');
  const [isModeChosen, setIsModeChosen] = useState(false);
  const [answers, setAnswers] = useState<ProfileAnswers | null>(null);

  function selectMode(nextMode: Mode): void {
    if (nextMode !== mode) {
      form.reset({
        ...buildProfileFormValues(nextMode, today),
        displayName: form.getValues('displayName'),
      });
    }
  }

  async function confirmMode(): Promise<void> {
    setIsModeChosen(await form.trigger('activities'));
  }

  if (!isModeChosen) {
    return (
      <StepScreen key="mode" stepNumber={1} stepCount={STEP_COUNT} onBack={onBack}>
        <ScrollBody footer={<ContinueFooter onPress={confirmMode} />}>
          <Headline title={t('setup.mode.title')} message={t('setup.mode.message')} />
          {MODES.map(option => (
            <OptionCard
              key={option}
              icon={MODE_ICONS[option]}
              title={t(`setup.mode.${option}.title`)}
              description={t(`setup.mode.${option}.description`)}
              isSelected={option === mode}
              onPress={() => selectMode(option)}
            />
          ))}
          <ActivitiesField control={form.control} />
        </ScrollBody>
      </StepScreen>
    );
  }
  if (!answers) {
    return (
      <StepScreen
        key="profile"
        stepNumber={2}
        stepCount={STEP_COUNT}
        onBack={() => setIsModeChosen(false)}
      >
        <ScrollBody
          footer={<ContinueFooter onPress={form.handleSubmit(input => setAnswers(input))} />}
        >
          <Headline title={t(`setup.profile.title.${mode}`)} message={t('setup.profile.message')} />
          <ProfileFields control={form.control} />
        </ScrollBody>
      </StepScreen>
    );
  }
  return (
    <SecuritySteps
      previousStepCount={PROFILE_STEP_COUNT}
      onBack={() => setAnswers(null)}
      onComplete={(pin, biometricEnabled) =>
        dispatch(completeSetup({ ...answers, pin, biometricEnabled }))
      }
    />
  );
}
