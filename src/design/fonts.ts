import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SNPro_700Bold } from '@expo-google-fonts/sn-pro/700Bold';
import { SNPro_800ExtraBold } from '@expo-google-fonts/sn-pro/800ExtraBold';

/** Font files by the family name that styles use. */
export const fontFiles = {
  Text: Inter_400Regular,
  TextStrong: Inter_600SemiBold,
  Rounded: SNPro_700Bold,
  RoundedHeavy: SNPro_800ExtraBold,
};
