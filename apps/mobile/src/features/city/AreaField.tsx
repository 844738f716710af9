import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../ui/fields/SelectField';
import { useStringField } from '../../ui/fields/useStringField';
import { AreaPickerSheet } from './areaPickers';
import { useAreaLabel } from './cityLabels';

/** The `areaId` field of the surrounding FormProvider. */
export function AreaField({ onPick }: { onPick?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, onBlur, errorMessage } = useStringField('areaId');
  const valueLabel = useAreaLabel(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickArea({ id }: { id: string }): void {
    onChange(id);
    onPick?.();
  }

  function closePicker(): void {
    setIsPickerOpen(false);
    onBlur();
  }

  return (
    <>
      <SelectField
        label={t('city.area')}
        placeholder={t('city.chooseArea')}
        valueLabel={valueLabel}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <AreaPickerSheet selectedAreaId={value} onSelect={pickArea} onClose={closePicker} />}
    </>
  );
}
