export { BusinessLayout as default } from "../../features/shell/business-layout";

/** Puts the tabs beneath a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
