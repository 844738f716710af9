import { formatCityDate, getMaxQuarantineStart, MIN_QUARANTINE_START } from '@civic/contract/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useNow } from '../../device/useNow';
import { useLanguage } from '../../i18n/i18n';
import { SelectField } from '../../ui/fields/SelectField';
import { useStringField } from '../../ui/fields/useStringField';

/** The `quarantineStart` field of the surrounding FormProvider. */
export function QuarantineStartField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { DatePicker } = useDeviceServices().datePicker;
  const { value, onChange, errorMessage } = useStringField('quarantineStart');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const maxDate = getMaxQuarantineStart(now);

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        label={t('health.quarantineStart')}
        placeholder={t('datePicker.placeholder')}
        valueLabel={value ? formatCityDate(value, now, language) : undefined}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('health.quarantineStart')}
          initialDate={value || maxDate}
          minDate={MIN_QUARANTINE_START}
          maxDate={maxDate}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
