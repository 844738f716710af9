import { type Symptom, symptomSchema } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/fields/Field';
import { Divider } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { Touchable } from '../../ui/Touchable';
import { BreathlessnessCard } from './BreathlessnessCard';
import type { HealthFormValues } from './formValues';
import { SYMPTOM_ICONS } from './symptomIcons';

/** The `symptoms` field of the surrounding FormProvider. Ticking breathlessness offers a call directly below it. */
export function SymptomsField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<HealthFormValues, 'symptoms'>({ name: 'symptoms' }).field;

  function toggleSymptom(symptom: Symptom): void {
    onChange(value.includes(symptom) ? value.filter((item) => item !== symptom) : [...value, symptom]);
  }

  return (
    <Field label={t('health.symptomsLabel')} note={t('health.symptomsNote')}>
      <Card isFlush role="group" aria-label={t('health.symptomsLabel')}>
        {symptomSchema.options.map((symptom, index) => (
          <Fragment key={symptom}>
            {index > 0 && <Divider />}
            <SymptomCheckbox
              symptom={symptom}
              isChecked={value.includes(symptom)}
              onPress={() => toggleSymptom(symptom)}
            />
            {symptom === 'breathlessness' && value.includes(symptom) && (
              <BreathlessnessCard style={{ borderRadius: 0 }} />
            )}
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}

interface SymptomCheckboxProps {
  symptom: Symptom;
  isChecked: boolean;
  onPress: () => void;
}

function SymptomCheckbox({ symptom, isChecked, onPress }: SymptomCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const checkboxIcon = isChecked ? (
    <CheckSquareIcon size={28} weight="fill" color={colors.primary} />
  ) : (
    <SquareIcon size={28} color={colors.inputBorder} />
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={{ paddingHorizontal: spacing.md, paddingVertical: spacing.sm }}
    >
      <TileRow
        icon={SYMPTOM_ICONS[symptom]}
        tone={isChecked ? 'primary' : 'neutral'}
        size={36}
        title={t(`health.symptoms.${symptom}`)}
        trailing={checkboxIcon}
      />
    </Touchable>
  );
}
