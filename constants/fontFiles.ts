import Outfit_400Regular from '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf';
import Outfit_600SemiBold from '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf';
import Outfit_800ExtraBold from '@expo-google-fonts/outfit/800ExtraBold/Outfit_800ExtraBold.ttf';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** By the family names that the theme uses. */
export const fontFiles = { Outfit_400Regular, Outfit_600SemiBold, Outfit_800ExtraBold, Ionicons };
