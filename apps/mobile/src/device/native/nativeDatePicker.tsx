import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useColors } from '../../ui/theme';
import type { DatePickerProps, DatePickerService } from '../datePicker';

export const nativeDatePicker: DatePickerService = {
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};

/** The pickers, `parseISO` and `formatISO` all use the phone's time zone, so a date is the same in every zone. */
function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function getDateRange({ minDate, maxDate }: DatePickerProps): { minimumDate: Date; maximumDate: Date } {
  return { minimumDate: parseISO(minDate), maximumDate: endOfDay(parseISO(maxDate)) };
}

/** Opens the dialog once. The library's component opens it again whenever a callback's identity changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      mode: 'date',
      value: parseISO(props.initialDate),
      onValueChange: (_event, date) => props.onSelect(formatCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** iOS has a calendar view and no dialog. Turning the month wheel also changes its value, so a button confirms. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const [date, setDate] = useState(() => parseISO(props.initialDate));

  const footer = (
    <ActionBar isPlain>
      <Button label={t('datePicker.confirm')} onPress={() => props.onSelect(formatCalendarDate(date))} />
    </ActionBar>
  );

  return (
    <Sheet title={props.title} onClose={props.onCancel} footer={footer}>
      <DateTimePicker
        {...getDateRange(props)}
        mode="date"
        display="inline"
        locale={`${language}-IN`}
        accentColor={colors.primary}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
