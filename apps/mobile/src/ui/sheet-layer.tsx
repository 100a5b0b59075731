import X from "lucide-react-native/icons/x";
import { useRef, type ReactNode } from "react";
import {
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { CONTENT_COLUMN, SPACING, TOUCH_TARGET, useColors } from "./tokens";
import { useKeyboardShown } from "./use-keyboard-shown";

export interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** React Native's types omit that the result is null while no input is focused. */
function getFocusedInput(): Pick<View, "measureLayout"> | null {
  return TextInput.State.currentlyFocusedInput();
}

/** The keyboard shrinks the sheet, which can hide the focused field. That field and its label then scroll to the top. */
function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useKeyboardShown(() => {
    if (!contentRef.current) return;

    getFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOUCH_TARGET) }),
    );
  });

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

interface SheetLayerProps extends SheetProps {
  /** True while another sheet lies on top. */
  isCovered: boolean;
  /** True while the user may not dismiss the sheet. */
  isLocked: boolean;
}

/** One sheet with its backdrop. */
export function SheetLayer({
  title,
  onClose,
  footer,
  children,
  isCovered,
  isLocked,
}: SheetLayerProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={SPACING.lg - paddingBottom}
      onAccessibilityEscape={isLocked ? undefined : onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={isLocked}
        style={StyleSheet.absoluteFill}
        onPress={() => onClose()}
      />
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.canvas,
            borderColor: colors.divider,
            paddingBottom,
          },
        ]}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" fill>
            {title}
          </Text>
          <IconButton
            label="Close"
            icon={X}
            isDisabled={isLocked}
            onPress={onClose}
          />
        </Row>
        <SheetContent>{children}</SheetContent>
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
