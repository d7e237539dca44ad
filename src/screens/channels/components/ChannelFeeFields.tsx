import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '../../../components/forms/CheckboxField';
import { percentSchema } from '../../../components/forms/fieldSchemas';
import { MoneyField } from '../../../components/forms/MoneyField';
import { PercentField } from '../../../components/forms/PercentField';
import { Columns } from '../../../components/layout/Columns';
import { Card } from '../../../components/ui/Card';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { computeChannelFee, type ChannelInput } from '../../../domain/channel';
import { parseBasisPoints } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import type { ChannelFormValues } from '../channelForm';

const EXAMPLE_GROSS_VALUE = 100_00;

interface ChannelFeeFieldsProps {
  form: UseFormReturn<ChannelFormValues, unknown, ChannelInput>;
}

/** The fee fields and "charges no fee" exclude each other: changing one clears the other. A typed 0% means no fee. */
export function ChannelFeeFields({ form }: ChannelFeeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [feePercent, fixedFee] = useWatch({ control, name: ['feePercent', 'fixedFee'] });
  const feeBasisPoints = percentSchema.safeParse(feePercent).data;
  const exampleFee =
    feeBasisPoints === undefined
      ? 0
      : computeChannelFee({ feeBasisPoints, fixedFee: fixedFee ?? 0 }, EXAMPLE_GROSS_VALUE);

  function handleFeeChange(): void {
    const values = form.getValues();
    setValue('isFeeFree', parseBasisPoints(values.feePercent) === 0 && !values.fixedFee);
  }

  function clearFee(): void {
    setValue('feePercent', '', { shouldValidate: true });
    setValue('fixedFee', null);
  }

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('channels.form.feeTitle')}
        </Text>
        <Columns>
          <PercentField
            control={control}
            name="feePercent"
            label={t('channels.form.feePercent')}
            onValueChange={handleFeeChange}
          />
          <MoneyField
            control={control}
            name="fixedFee"
            label={t('channels.form.fixedFee')}
            isLast
            onValueChange={handleFeeChange}
          />
        </Columns>
        <ChipRow variant="wrap">
          <CheckboxField
            control={control}
            name="isFeeFree"
            label={t('channels.form.isFeeFree')}
            onValueChange={clearFee}
          />
        </ChipRow>
      </Card>
      {exampleFee > 0 ? (
        <Notice
          tone="blue"
          icon="calculator-variant-outline"
          message={t('channels.form.example', {
            grossValue: formatMoney(EXAMPLE_GROSS_VALUE),
            fee: formatMoney(exampleFee),
          })}
        />
      ) : (
        <Notice tone="neutral" message={t('channels.form.feeHint')} />
      )}
    </>
  );
}
