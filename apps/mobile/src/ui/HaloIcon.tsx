import { radius, type Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance } from './Entrance';
import { useColors, useToneColors } from './theme';

/** The illustration of a result or an error. */
export function HaloIcon({ icon: CenterIcon, tone }: { icon: Icon; tone: Tone }): ReactElement {
  const { foreground, background } = useToneColors(tone);
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, styles.halo, { backgroundColor: background }]}>
      <Entrance effect="scale" style={[styles.circle, styles.disc, { backgroundColor: foreground }]}>
        <CenterIcon size={46} weight="bold" color={colors.surface} />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  halo: { width: 148, height: 148 },
  disc: { width: 92, height: 92 },
});
