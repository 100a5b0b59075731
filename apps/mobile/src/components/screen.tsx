import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../ui/layout";
import { CONTENT_COLUMN, SPACING, useColors } from "../ui/tokens";
import { ConnectionBanner } from "./connection-banner";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

export interface ScreenProps extends ScreenHeaderProps {
  /** The screen's next step, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. It then gets no padding. */
  isScrollable?: boolean;
  /** True above the tab bar, which already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
}

type BodyProps = Pick<ScreenProps, "footer" | "children"> & {
  bottomInset: number;
};

function Footer({
  footer,
  bottomInset,
}: Omit<BodyProps, "children">): ReactNode {
  const colors = useColors();
  if (!footer) return <View style={{ height: bottomInset }} />;

  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderTopWidth: 1,
        paddingBottom: bottomInset,
      }}
    >
      <Column gap="sm" style={styles.footer}>
        {footer}
      </Column>
    </View>
  );
}

function ScrollingBody({ children, ...footerProps }: BodyProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: footerProps.bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer {...footerProps} />
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ children, ...footerProps }: BodyProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-footerProps.bottomInset}
      style={styles.fill}
    >
      <View style={[CONTENT_COLUMN, styles.fill]}>{children}</View>
      <Footer {...footerProps} />
    </KeyboardAvoidingView>
  );
}

/** The frame of every screen: safe areas, header, connection banner, keyboard handling and footer. */
export function Screen({
  footer,
  isScrollable = true,
  isTab,
  children,
  ...header
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const Body = isScrollable ? ScrollingBody : FixedBody;

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.canvas,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenHeader {...header} />
      <ConnectionBanner />
      <Body footer={footer} bottomInset={isTab ? 0 : insets.bottom}>
        {children}
      </Body>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
