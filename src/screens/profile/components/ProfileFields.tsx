import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { TextField } from '../../../components/forms/TextField';
import type { FormControl } from '../../../components/forms/useField';
import { Card } from '../../../components/ui/Card';
import { getYear } from '../../../domain/dates';
import { formatTaxId, TAX_ID_NAMES } from '../../../domain/taxId';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import type { ProfileFormValues } from '../profileForm';
import { DasHistoryField } from './DasHistoryField';

const MAX_NAME_LENGTH = 80;
/** The first day on which an MEI could be registered. */
const MIN_OPENING_DATE = '2009-07-01';

export function ProfileFields({ control }: { control: FormControl<ProfileFormValues> }): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const mode = useWatch({ control, name: 'mode' });
  const year = getYear(today);

  return (
    <Card>
      <TextField
        control={control}
        name="displayName"
        label={t(`profile.name.${mode}`)}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="taxId"
        label={TAX_ID_NAMES[mode]}
        errorValues={{ document: TAX_ID_NAMES[mode] }}
        formatText={text => formatTaxId(mode, text)}
        placeholder={formatTaxId(mode, '0'.repeat(14))}
        keyboardType={mode === 'MEI' ? 'default' : 'number-pad'}
        autoCapitalize="characters"
        autoCorrect={false}
        isLast
      />
      {mode === 'MEI' && (
        <DateField
          control={control}
          name="openingDate"
          label={t('profile.openingDate')}
          hint={t('profile.openingDateHint')}
          today={today}
          minimumDate={MIN_OPENING_DATE}
          maximumDate={`${year}-12-31`}
        />
      )}
      {mode === 'MEI' && <DasHistoryField control={control} />}
      <MoneyField
        control={control}
        name="limit"
        label={t(`profile.limit.${mode}`, { year })}
        hint={t(`profile.limitHint.${mode}`)}
        isLast
      />
    </Card>
  );
}
