import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MIN_RECORD_DATE } from '../../domain/records';
import { useServices } from '../../platform/ServicesContext';
import type { DatePickerProps } from '../../platform/types';
import { useTheme } from '../../theme/theme';
import { CoveredByLockContext } from './CoveredByLockContext';

type DatePickerDialogProps = Pick<
  DatePickerProps,
  'title' | 'value' | 'minimumDate' | 'maximumDate' | 'onConfirm' | 'onCancel'
>;

/** The system's date picker, open while it is mounted and the app is unlocked. */
export function DatePickerDialog({
  minimumDate = MIN_RECORD_DATE,
  ...props
}: DatePickerDialogProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { DatePicker } = useServices();
  const isCovered = useContext(CoveredByLockContext);

  useEffect(() => Keyboard.dismiss(), []);

  // A native dialog would be drawn above the lock.
  if (isCovered) {
    return null;
  }
  return (
    <DatePicker
      {...props}
      minimumDate={minimumDate}
      language={i18n.language}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      colors={colors}
    />
  );
}
