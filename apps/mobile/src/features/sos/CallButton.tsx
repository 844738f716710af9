import { radius, spacing } from '@civic/theme';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDialer } from '../../ui/useDialer';
import { useCityConfig } from '../city/cityQueries';
import { useSosAccount } from './useSos';

const VARIANT_COLORS = {
  sos: { foreground: 'onHeader', background: 'sos' },
  neutral: { foreground: 'background', background: 'text' },
} as const;

export function CallButton({ variant }: { variant: keyof typeof VARIANT_COLORS }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { sosSender } = useSosAccount();
  const { emergencyNumber } = useCityConfig();
  const dialNumber = useDialer();
  const { foreground, background } = VARIANT_COLORS[variant];

  function startCall(): void {
    // The dialer suspends the app, so a waiting alert is sent first.
    void sosSender.synchronize();
    void dialNumber(emergencyNumber);
  }

  return (
    <Touchable onPress={startCall}>
      <Row gap="sm" justify="center" style={[styles.button, { backgroundColor: colors[background] }]}>
        <PhoneIcon size={20} weight="fill" color={colors[foreground]} />
        <Text variant="button" color={foreground}>
          {t('sos.call', { phoneNumber: emergencyNumber })}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 54, padding: spacing.sm, borderRadius: radius.control } });
