import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { useFonts } from "expo-font";

/** Returns true once loading has ended. After a failure, the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Barlow_500Medium,
    Barlow_600SemiBold,
    Barlow_700Bold,
  });

  return isLoaded || error !== null;
}
