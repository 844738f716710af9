import { coastline } from '@civic/theme';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface CoastlineProps {
  /** Above 1, enlarges the picture and crops its left side. */
  zoom?: number;
  style?: StyleProp<ViewStyle>;
}

export function Coastline({ zoom = 1, style }: CoastlineProps): ReactElement {
  const { width, height, paths } = coastline;
  return (
    <View aria-hidden style={[{ width: '100%', aspectRatio: width / zoom / height, pointerEvents: 'none' }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMaxYMax slice">
        {paths.map(({ name, fill, d }) => (
          <Path key={name} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
