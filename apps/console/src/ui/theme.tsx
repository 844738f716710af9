import {
  type ColorName,
  darkColors as dark,
  lightColors as light,
  radius,
  spacing,
  type TextVariant,
  typography,
} from '@civic/theme';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  Input,
  Modal,
  Notification,
  Radio,
  rem,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';
import { CaretDownIcon } from '@phosphor-icons/react';
import { getColor } from './cssVariables';

const VARIANT_COLORS: Record<string, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  light: { foreground: 'primary', background: 'primaryTint' },
  subtle: { foreground: 'primary' },
};

function resolveVariantColors(input: VariantColorsResolverInput): VariantColorResolverResult {
  const colorNames = VARIANT_COLORS[input.variant];
  if (!colorNames) return defaultVariantColorsResolver(input);
  const color = getColor(colorNames.foreground);
  const background = colorNames.background ? getColor(colorNames.background) : 'transparent';
  return { color, background, hover: `color-mix(in srgb, ${background}, ${color} 8%)`, border: 'none' };
}

function getHeadingStyle(variant: TextVariant): { fontSize: string; lineHeight: string } {
  return { fontSize: rem(typography[variant].fontSize), lineHeight: rem(typography[variant].lineHeight) };
}

export const CARET = <CaretDownIcon size={14} weight="bold" color={getColor('text')} />;

export const theme = createTheme({
  fontFamily: 'Figtree, "Noto Sans Telugu", system-ui, sans-serif',
  // The console is denser than the phone app: its body text has the size of the app's labels.
  fontSizes: {
    xs: rem(typography.caption.fontSize),
    sm: rem(typography.caption.fontSize),
    md: rem(typography.label.fontSize),
    lg: rem(typography.body.fontSize),
    xl: rem(typography.display.fontSize),
  },
  headings: { sizes: { h1: getHeadingStyle('title'), h2: getHeadingStyle('heading'), h3: getHeadingStyle('label') } },
  spacing: { xs: rem(spacing.xs), sm: rem(spacing.sm), md: rem(spacing.md), lg: rem(spacing.lg), xl: rem(spacing.xxl) },
  radius: { md: rem(radius.control), lg: rem(radius.card), xl: rem(radius.pill) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  black: light.text,
  primaryColor: 'primary',
  primaryShade: { light: 6, dark: 4 },
  // Mantine's components take their surfaces and borders from fixed indexes of `gray` and `dark`.
  // prettier-ignore
  colors: {
    primary: colorsTuple([...Array<string>(5).fill(dark.primary), ...Array<string>(5).fill(light.primary)]),
    gray: [light.background, light.surfaceMuted, light.border, light.border, light.inputBorder,
      light.inputBorder, light.textMuted, light.textMuted, light.text, light.text],
    dark: [dark.text, dark.textMuted, dark.textMuted, dark.inputBorder, dark.inputBorder,
      dark.surfaceMuted, dark.surface, dark.surfaceMuted, dark.background, dark.background],
  },
  variantColorResolver: resolveVariantColors,
  components: {
    // A button applies the resolver's background colours only if `variant` is set.
    Button: { defaultProps: { variant: 'filled', size: 'md', fw: 700 } },
    Checkbox: { defaultProps: { radius: 5, iconColor: getColor('onPrimary') } },
    NativeSelect: { defaultProps: { rightSection: CARET } },
    TextInput: { defaultProps: { size: 'md' } },
    InputWrapper: Input.Wrapper.extend({
      defaultProps: { errorProps: { role: 'alert' } },
      styles: {
        label: { marginBottom: spacing.xs, fontSize: 'var(--mantine-font-size-md)', fontWeight: 600 },
        description: { marginBlock: spacing.xs, fontSize: 'var(--mantine-font-size-sm)' },
        error: { marginTop: spacing.xs, fontSize: 'var(--mantine-font-size-sm)' },
      },
    }),
    Modal: Modal.extend({
      styles: {
        overlay: { background: getColor('scrim') },
        title: { ...getHeadingStyle('heading'), fontWeight: 700 },
      },
    }),
    Notification: Notification.extend({
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
      styles: {
        icon: { color: getColor('onPrimary') },
        description: { color: getColor('text'), fontSize: 'var(--mantine-font-size-md)' },
      },
    }),
    Radio: Radio.extend({
      defaultProps: { iconColor: getColor('onPrimary') },
      styles: { label: { fontSize: 'var(--mantine-font-size-md)' } },
    }),
    Skeleton: { styles: { root: { '--mantine-color-dark-4': getColor('border') } } },
  },
});
