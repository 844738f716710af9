import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useDialer } from '../../ui/useDialer';
import { useCityConfig } from '../city/cityQueries';

export function BreathlessnessCard({ style }: { style?: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dialNumber = useDialer();
  const phoneNumber = useCityConfig().emergencyNumber;
  useAnnouncement(t('health.breathlessMessage'));

  return (
    <Card style={[{ backgroundColor: colors.warningTint }, style]}>
      <Column accessible>
        <Text variant="bodyStrong" color="warning">
          {t('health.breathlessTitle')}
        </Text>
        <Text variant="caption">{t('health.breathlessMessage')}</Text>
      </Column>
      <Button
        isCompact
        icon={PhoneIcon}
        label={t('health.call', { phoneNumber })}
        onPress={() => dialNumber(phoneNumber)}
      />
    </Card>
  );
}
