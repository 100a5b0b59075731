import type { Point } from "@doorstep/domain/geo";
import { delay } from "es-toolkit/promise";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

/** Indoors, a position request can stay unanswered. */
const POSITION_TIMEOUT_MS = 15_000;

type LocationResult =
  { state: "located"; point: Point } | { state: "denied" | "unavailable" };

export async function locateDevice(): Promise<LocationResult> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { state: "denied" };

    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      delay(POSITION_TIMEOUT_MS),
    ]);
    if (!position) return { state: "unavailable" };

    const { latitude: lat, longitude: lng } = position.coords;

    return { state: "located", point: { lat, lng } };
  } catch {
    return { state: "unavailable" };
  }
}
