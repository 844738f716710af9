import { radius, type Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance } from './Entrance';
import { useColors, useToneColors } from './theme';
import { useIsShortWindow } from './windowSize';

const SIZES = { full: { halo: 148, disc: 92, icon: 46 }, compact: { halo: 92, disc: 60, icon: 30 } };

/** The illustration of a result or an error. */
export function HaloIcon({ icon: CenterIcon, tone }: { icon: Icon; tone: Tone }): ReactElement {
  const { foreground, background } = useToneColors(tone);
  const colors = useColors();
  const sizes = SIZES[useIsShortWindow() ? 'compact' : 'full'];
  return (
    <View aria-hidden style={[styles.circle, { width: sizes.halo, backgroundColor: background }]}>
      <Entrance effect="scale" style={[styles.circle, { width: sizes.disc, backgroundColor: foreground }]}>
        <CenterIcon size={sizes.icon} weight="bold" color={colors.surface} />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
