import { formatCityDate, type HealthUpdate, type HealthUpdateContent } from '@civic/contract/phone';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import { useLanguage } from '../../i18n/i18n';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SYMPTOM_ICONS } from './symptomIcons';

export function HealthDetails({ content }: { content: HealthUpdateContent | HealthUpdate }): ReactElement {
  const { t } = useTranslation();
  const { age, symptoms, otherSymptom, quarantineStart } = content;
  const date = formatCityDate(quarantineStart, useNow(), useLanguage());

  return (
    <Column gap="sm" align="flex-start">
      {symptoms.length === 0 && !otherSymptom && (
        <Badge icon={SmileyIcon} tone="success" label={t('health.noSymptoms')} />
      )}
      {symptoms.length > 0 && (
        <Row gap="xs" canWrap>
          {symptoms.map((symptom) => (
            <Badge
              key={symptom}
              icon={SYMPTOM_ICONS[symptom]}
              tone={symptom === 'breathlessness' ? 'warning' : 'info'}
              label={t(`health.symptoms.${symptom}`)}
            />
          ))}
        </Row>
      )}
      {otherSymptom ? <Text isUserText>{otherSymptom}</Text> : null}
      <Text variant="caption" color="textMuted">
        {t('health.ageAndStart', { age, date })}
      </Text>
    </Column>
  );
}
