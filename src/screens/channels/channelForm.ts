import { z } from 'zod';
import {
  optionalMoneySchema,
  percentSchema,
  withMessage,
} from '../../components/forms/fieldSchemas';
import { findChannelByName, type ChannelInput } from '../../domain/channel';
import { formatBasisPoints, type Cents } from '../../domain/money';
import type { Channel } from '../../domain/records';

export interface ChannelFormValues {
  name: string;
  isFeeFree: boolean;
  feePercent: string;
  fixedFee: Cents | null;
}

export function toChannelFormValues(channel: Channel | undefined): ChannelFormValues {
  return {
    name: channel?.name ?? '',
    isFeeFree: channel?.isFeeFree ?? false,
    feePercent: channel?.feeBasisPoints ? formatBasisPoints(channel.feeBasisPoints) : '',
    fixedFee: channel?.fixedFee || null,
  };
}

export function createChannelFormSchema(
  otherChannels: readonly Channel[],
): z.ZodType<ChannelInput, ChannelFormValues> {
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, withMessage('channels.form.errors.nameRequired'))
        .refine(
          name => !findChannelByName(otherChannels, name),
          withMessage('channels.form.errors.duplicateName'),
        ),
      isFeeFree: z.boolean(),
      feePercent: percentSchema,
      fixedFee: optionalMoneySchema,
    })
    .transform(({ feePercent, ...fields }) => ({ ...fields, feeBasisPoints: feePercent }));
}
