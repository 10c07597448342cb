import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

// Importing each weight by its own path keeps the other fifteen out of the bundle.
export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export const PRINT_FONT_FILES = { regular: Inter_400Regular, semiBold: Inter_600SemiBold };
