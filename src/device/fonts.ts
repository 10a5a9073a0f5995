import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import { loadAsync } from 'expo-font';
import { fonts } from '../services/fonts';

/** The icon font isn't here: the native projects link it. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.medium]: Inter_500Medium,
    [fonts.bold]: Inter_700Bold,
    [fonts.serif]: SourceSerif4_700Bold,
  });
}
