import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerDialog } from '../../../components/overlays/DatePickerDialog';
import { Stepper } from '../../../components/ui/Stepper';
import { shiftDate, type IsoDate } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';

interface DayStepperProps {
  date: IsoDate;
  today: IsoDate;
  onChange(date: IsoDate): void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedDate: IsoDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <Stepper
        label={formatLongDay(date, today)}
        unit="day"
        hasPrevious
        hasNext={date < today}
        onStep={step => onChange(shiftDate(date, step))}
        onLabelPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={t('common.chooseDate')}
          value={date}
          maximumDate={today}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
