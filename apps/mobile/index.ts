import { startSentryMonitor } from "./src/platform/device/sentry-monitor";
import { createDeviceServices } from "./src/platform/device/services";
import { readApiUrl, readSentryDsn } from "./src/platform/settings";
import { startApp } from "./src/start-app";

const sentryDsn = readSentryDsn();
const monitor = sentryDsn ? startSentryMonitor(sentryDsn) : null;

startApp(createDeviceServices(readApiUrl()), monitor);
