import { type ColorName, MIN_TOUCH_TARGET, radius } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  tinted: 'primary',
  floating: 'text',
  media: 'onMedia',
  header: 'onHeader',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` lies on a map, `media` on a photo or the camera, `header` on the brand colour. */
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon: ButtonIcon, label, onPress, variant = 'plain' }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <ButtonIcon size={24} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  header: {},
  tinted: { backgroundColor: colors.primaryTint, borderRadius: radius.control },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px 2px ${colors.shadow}`,
  },
  media: { backgroundColor: colors.mediaControl },
}));
