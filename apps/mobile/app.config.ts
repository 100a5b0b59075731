import type { ExpoConfig } from "expo/config";

const {
  APP_IDENTIFIER = "com.doorstep.pro",
  BUILD_NUMBER = "1",
  EXPO_PUBLIC_API_URL,
  GOOGLE_SERVICES_FILE,
} = process.env as Record<string, string | undefined>;

if (!EXPO_PUBLIC_API_URL)
  console.warn(
    "EXPO_PUBLIC_API_URL is not set. An app built without the server's URL does not start.",
  );

const BRAND_COLOR = "#0B45A8";

export default {
  name: "Doorstep",
  slug: "doorstep",
  scheme: "doorstep",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    // Linking.canOpenURL may query only these schemes.
    infoPlist: { LSApplicationQueriesSchemes: ["tel", "sms", "mailto"] },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // The offline cache holds clients' addresses and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "expo-router",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Doorstep uses the camera when you take a photo for your profile or for a chat.",
        photosPermission:
          "Doorstep uses the photos that you choose for your profile or for a chat.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Doorstep uses your location once, to set the center of your service area.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#F3F4F6",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0E1218" },
      },
    ],
  ],
} satisfies ExpoConfig;
