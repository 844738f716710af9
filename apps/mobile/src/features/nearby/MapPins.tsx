import type { PoiKind } from '@civic/contract/phone';
import { MIN_TOUCH_TARGET, radius } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors, useToneColors } from '../../ui/theme';
import { POI_TILES } from './poiTiles';

export function PoiPin({ kind, isHighlighted }: { kind: PoiKind; isHighlighted: boolean }): ReactElement {
  const { icon: PinIcon, tone } = POI_TILES[kind];
  const size = isHighlighted ? 52 : 36;

  return (
    <Disc size={size} fill={useToneColors(tone).foreground}>
      <PinIcon size={size / 2} weight="bold" color={useColors().surface} />
    </Disc>
  );
}

export function ClusterPin({ poiCount }: { poiCount: number }): ReactElement {
  const countText = String(poiCount);

  return (
    <Disc size={30 + 6 * countText.length} fill={useColors().text}>
      <Text variant="label" color="surface" allowFontScaling={false}>
        {countText}
      </Text>
    </Disc>
  );
}

export function PositionDot(): ReactElement {
  const { info } = useColors();

  return (
    <Column align="center" justify="center" style={styles.position}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: info }]} />
      <Disc size={20} fill={info} />
    </Column>
  );
}

/** Has no shadow: Google Maps clips a marker to the bounds of its view. */
function Disc({ size, fill, children }: { size: number; fill: string; children?: ReactNode }): ReactElement {
  const discStyle = { width: size, height: size, backgroundColor: fill, borderColor: useColors().surface };

  return (
    <Column align="center" justify="center" style={[styles.disc, discStyle]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { borderWidth: 3, borderRadius: radius.pill },
  position: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  halo: { borderRadius: radius.pill, opacity: 0.2 },
});
