export { ErrorScreen as ErrorBoundary } from "../features/shell/error-screen";
export { TracedRootLayout as default } from "../features/shell/traced-root-layout";
