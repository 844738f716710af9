import { type ColorName, type Colors, darkColors, lightColors, type Tone, tones } from '@civic/theme';
import type { ConvertCSSVariablesInput } from '@mantine/core';

export function getColor(name: ColorName): string {
  return `var(--color-${name})`;
}

export function getToneStyle(tone: Tone): { color: string; background: string } {
  return { color: getColor(tones[tone].foreground), background: getColor(tones[tone].background) };
}

/** Defines `--color-<name>` for each theme colour, and points Mantine's semantic colours at the same values. */
export function resolveCssVariables(): ConvertCSSVariablesInput {
  return { variables: {}, light: createColorVariables(lightColors), dark: createColorVariables(darkColors) };
}

function createColorVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-body': colors.surface,
    '--mantine-color-dimmed': colors.textMuted,
    '--mantine-color-disabled': colors.border,
    '--mantine-color-error': colors.danger,
    '--mantine-color-placeholder': colors.textMuted,
    '--mantine-color-text': colors.text,
  };
}
