import {
  scrubErrorEvent,
  scrubTransactionEvent,
} from "@doorstep/contract/monitoring";
import * as Sentry from "@sentry/react-native";
import type { Monitor } from "../monitor";

const TRACES_SAMPLE_RATE = 0.1;

export function startSentryMonitor(dsn: string): Monitor {
  const navigation = Sentry.reactNavigationIntegration();

  Sentry.init({
    dsn,
    tracesSampleRate: TRACES_SAMPLE_RATE,
    tracePropagationTargets: [],
    integrations: [navigation],
    // Breadcrumbs hold URLs and console output, and native crash reports bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubErrorEvent,
    beforeSendTransaction: scrubTransactionEvent,
  });

  return {
    reportError: (error) => void Sentry.captureException(error),
    traceNavigation: navigation.registerNavigationContainer,
  };
}
