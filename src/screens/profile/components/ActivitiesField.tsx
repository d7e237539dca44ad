import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { useField, type FormControl } from '../../../components/forms/useField';
import { ACTIVITY_ICONS } from '../../../components/icons';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Icon } from '../../../components/ui/Icon';
import { ACTIVITIES, type Activity } from '../../../domain/records';
import type { ProfileFormValues } from '../profileForm';

export function ActivitiesField({
  control,
}: {
  control: FormControl<ProfileFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value, error, onChange } = useField<ProfileFormValues, Activity[]>({
    control,
    name: 'activities',
  });

  return (
    <>
      <SectionTitle title={t('profile.activities')} detail={t('profile.activitiesHint')} />
      {value.length === 0 && <FieldMessage error={error} />}
      <ListCard>
        {ACTIVITIES.map(activity => {
          const isChecked = value.includes(activity);
          return (
            <ListRow
              key={activity}
              role="checkbox"
              aria-checked={isChecked}
              icon={ACTIVITY_ICONS[activity]}
              tone={isChecked ? 'green' : 'neutral'}
              title={t(`common.activities.${activity}`)}
              subtitle={t(`profile.activityDescriptions.${activity}`)}
              trailing={
                <Icon
                  name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChecked ? 'primary' : 'tertiary'}
                />
              }
              onPress={() =>
                onChange(
                  isChecked ? value.filter(other => other !== activity) : [...value, activity],
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
