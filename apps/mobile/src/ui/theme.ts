import { type Colors, darkColors, lightColors, type Tone, tones } from '@civic/theme';
import { StyleSheet, useColorScheme } from 'react-native';

function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

export function useToneColors(tone: Tone): { foreground: string; background: string } {
  const colors = useColors();
  return { foreground: colors[tones[tone].foreground], background: colors[tones[tone].background] };
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
