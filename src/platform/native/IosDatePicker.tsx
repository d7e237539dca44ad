import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toIsoDate } from '../../domain/dates';
import type { DatePickerProps } from '../types';
import { toPickerDates } from './pickerDates';

/** iOS has no date dialog, so the system's calendar is shown in a panel with its own buttons. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { title, language, confirmLabel, cancelLabel, colors, onConfirm, onCancel } = props;
  const { value, minimumDate, maximumDate } = toPickerDates(props);
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Button title={cancelLabel} color={colors.primary} onPress={onCancel} />
            <Text role="heading" numberOfLines={2} style={[styles.title, { color: colors.text }]}>
              {title}
            </Text>
            <Button
              title={confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(toIsoDate(selectedDate))}
            />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={language}
            accentColor={colors.primary}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.calendar}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 8 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  calendar: { alignSelf: 'center' },
});
