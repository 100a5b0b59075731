import "@expo/metro-runtime";
import { createDeviceServices } from "@doorstep/mobile/platform/device/services";
import { readApiUrl } from "@doorstep/mobile/platform/settings";
import { startApp } from "@doorstep/mobile/start-app";
import { Platform } from "react-native";
import { createBrowserServices } from "./browser-services";
import { addBrowserStyles } from "./browser-styles";

if (Platform.OS === "web") addBrowserStyles();

startApp(
  Platform.OS === "web"
    ? createBrowserServices()
    : createDeviceServices(readApiUrl()),
);
