import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** Argument for `useFonts`. The keys are the family names in `typography.ts`. */
export const fontAssets = { Inter_400Regular, Inter_700Bold };
