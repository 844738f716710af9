import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';

export const FONT_SOURCES = {
  Figtree400: Figtree_400Regular,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
  NotoSansTelugu400: NotoSansTelugu_400Regular,
  NotoSansTelugu600: NotoSansTelugu_600SemiBold,
  NotoSansTelugu700: NotoSansTelugu_700Bold,
};

export function containsTelugu(text: string): boolean {
  return /[\u0c00-\u0c7f]/.test(text);
}

/** The script of `text` selects the font, not the app's language: names and remarks come in either script. */
export function getFontFamily(text: string, fontWeight: 400 | 600 | 700): keyof typeof FONT_SOURCES {
  return containsTelugu(text) ? `NotoSansTelugu${fontWeight}` : `Figtree${fontWeight}`;
}
