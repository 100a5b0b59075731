import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, type ModalProps } from "react-native";

/**
 * An edge-to-edge Modal that is hidden while its screen is not focused, so that it never covers the screen that a push or a link opens.
 * A hidden Modal unmounts its children, so state that must persist belongs in the component that renders it.
 */
export function ScreenModal(props: Omit<ModalProps, "visible">): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
      visible={useIsFocused()}
    />
  );
}
