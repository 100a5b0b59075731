import { router } from "expo-router";

export function openAvailability(userId: string): void {
  router.push({ pathname: "/availability", params: { userId } });
}
