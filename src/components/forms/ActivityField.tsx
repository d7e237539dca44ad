import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITIES, type Activity } from '../../domain/records';
import { createStyles } from '../../theme/theme';
import { SplitRow } from '../layout/SplitRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useField, type FieldBinding } from './useField';

/** `children` are related checkboxes, which share its line where they fit. */
export function ActivityField<Values extends FieldValues>({
  children,
  ...binding
}: FieldBinding<Values, Activity> & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<Values, Activity>(binding);
  const styles = useStyles();
  const options = ACTIVITIES.map(activity => ({
    value: activity,
    label: t(`common.activities.${activity}`),
  }));
  return (
    <SplitRow>
      <View style={styles.field}>
        <SegmentedControl
          label={t('common.activity')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
      {children}
    </SplitRow>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  field: { flexGrow: 1, maxWidth: '100%', flexBasis: 202 * fontScale },
}));
