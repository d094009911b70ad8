import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fontFamilies } from './tokens';

const FONT_SOURCES = {
  [fontFamilies.regular]: { uri: Manrope_500Medium, display: FontDisplay.SWAP },
  [fontFamilies.bold]: { uri: Manrope_700Bold, display: FontDisplay.SWAP },
  [fontFamilies.numeric]: { uri: SairaCondensed_700Bold, display: FontDisplay.SWAP },
};

/** Returns true once text can be rendered. Browsers render with a fallback font and swap it later. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return Platform.OS === 'web' || isLoaded || error !== null;
}

export function getFontStack(fontFamily: string): string {
  return Platform.OS === 'web' ? `${fontFamily}, system-ui, sans-serif` : fontFamily;
}
