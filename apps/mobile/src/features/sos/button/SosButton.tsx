import { radius } from '@civic/theme';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { useSosAccount } from '../useSos';
import { HoldCallout } from './HoldCallout';
import { HoldRing } from './HoldRing';
import { useHold } from './useHold';

const RING_SIZE = 64;
const DISC_SIZE = 56;
/** How far a shaking finger may leave the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 100;
/** A screen reader sends these actions and no press-in. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress' }];

function openPicker(): void {
  router.navigate('/sos-picker');
}

/** The tab bar's raised button. `children` is its caption. */
export function SosButton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sosSender } = useSosAccount();
  const { holdState, startHold, endHold } = useHold(openPicker);
  const isHolding = holdState === 'holding';

  function handlePressIn(): void {
    void sosSender.locator.requestFix();
    startHold();
  }

  return (
    <View style={styles.slot}>
      {holdState !== 'idle' && <HoldCallout isHolding={isHolding} />}
      <Pressable
        role="button"
        aria-label={t('sos.buttonLabel')}
        accessibilityHint={t('sos.buttonHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openPicker}
        onAccessibilityTap={openPicker}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        cancelable={false}
        onPressIn={handlePressIn}
        onPressOut={endHold}
        // Pressable delays a quick tap's press-out and drops it at the next press-in, so taps could add up to a hold.
        onPress={endHold}
        style={styles.button}
      >
        <View style={[styles.circle, styles.ring]}>
          <View style={StyleSheet.absoluteFill}>{isHolding && <HoldRing size={RING_SIZE} />}</View>
          <View style={[styles.circle, styles.disc, isHolding && styles.pressedDisc]}>
            <Text variant="heading" color="onHeader" allowFontScaling={false}>
              {t('sos.name')}
            </Text>
          </View>
        </View>
        {children}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  button: { alignSelf: 'stretch', alignItems: 'center', userSelect: 'none' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    backgroundColor: colors.surface,
    boxShadow: `0 0 10px ${colors.shadow}`,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.sos },
  pressedDisc: { transform: [{ scale: 0.92 }] },
}));
