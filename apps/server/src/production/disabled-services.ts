import { compact } from "es-toolkit";
import type { Settings } from "./settings";

/** Returns one sentence for each optional service that `settings` leaves off. */
export function listDisabledServices(settings: Settings): string[] {
  return compact([
    !settings.modules.paymentProvider &&
      "Card payments are off: PAYMENT_PROVIDER_MODULE is not set. Payouts cannot be linked, so businesses get no offers.",
    !settings.modules.imageInterpreter &&
      "Image interpretation is off: IMAGE_INTERPRETER_MODULE is not set. The trade that the client selects is used.",
    !settings.apns && "Push to iOS is off: APNS_KEY_FILE is not set.",
    !settings.fcm && "Push to Android is off: FCM_KEY_FILE is not set.",
    !settings.sentry && "Error reporting is off: SENTRY_DSN is not set.",
    settings.server.trustedProxies.length === 0 &&
      "Proxy support is off: TRUSTED_PROXIES is not set. Clients behind a proxy share one sign-in limit.",
  ]);
}
