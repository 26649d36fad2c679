import { localDay } from '@pahiya/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import useToday from '../../hooks/useToday';
import { useColors, useScheme } from '../../theme';
import Button from '../Button';
import Sheet from '../Sheet';
import Tappable from '../Tappable';

const localTime = (day, time) => (day ? new Date(`${day}T${time}`) : undefined);

export default function DayPicker({ label, value, onChange, min, max, style, children }) {
  const { t, i18n } = useTranslation();
  const [colors, scheme, today] = [useColors(), useScheme(), useToday()];
  const [draft, setDraft] = useState(null);
  const calendarAt = (day, onPick) => ({
    mode: 'date',
    value: localTime(day, '12:00:00'),
    minimumDate: localTime(min, '00:00:00'),
    maximumDate: localTime(max, '23:59:59'),
    onValueChange: (event, date) => onPick(localDay(date)),
  });

  function open() {
    Keyboard.dismiss();
    const day = value ?? (min > today ? min : today);
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendarAt(day, onChange));
    else setDraft(day);
  }

  function accept() {
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={value ?? undefined} onPress={open} style={style}>
        {children}
      </Tappable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...calendarAt(draft, setDraft)}
            display="inline"
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={colors.link}
          />
          <Button label={t('done')} onPress={accept} />
        </Sheet>
      )}
    </>
  );
}
