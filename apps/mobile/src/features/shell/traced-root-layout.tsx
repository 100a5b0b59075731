import { useNavigationContainerRef } from "expo-router";
import { use, useEffect, type ReactNode } from "react";
import { MonitorContext } from "../../platform/monitor";
import { RootLayout } from "./root-layout";

export function TracedRootLayout(): ReactNode {
  const monitor = use(MonitorContext);
  const containerRef = useNavigationContainerRef();

  useEffect(
    () => monitor?.traceNavigation(containerRef),
    [monitor, containerRef],
  );

  return <RootLayout />;
}
