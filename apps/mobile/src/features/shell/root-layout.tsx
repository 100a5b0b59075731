import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { QueryProvider } from "../../platform/query-provider";
import { useRuntime } from "../../platform/runtime";
import { startClock } from "../../platform/server-time";
import { useSession } from "../../platform/session";
import { resumeSessionRevocation } from "../../platform/session-revocation";
import { useColors } from "../../ui/tokens";
import { useAppFonts } from "../../ui/use-app-fonts";
import { RootNavigator } from "./root-navigator";

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const userId = useSession()?.userId;
  const areFontsReady = useAppFonts();
  const { services } = useRuntime();

  useEffect(() => startClock(), []);
  useEffect(() => resumeSessionRevocation(services), [services]);

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;

  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.canvas },
      }}
    >
      <KeyboardProvider>
        <StatusBar />
        <QueryProvider key={userId} userId={userId}>
          <RootNavigator />
        </QueryProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
