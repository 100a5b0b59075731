import { getDialableNumber } from "@doorstep/domain/phone-numbers";
import { compact } from "es-toolkit/array";
import Mail from "lucide-react-native/icons/mail";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import { useState, type ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../../ui/button";
import { Column, Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";

interface ContactActionsProps {
  phone: string | null;
  email?: string | null;
}

/** Buttons that open the device's phone, messaging and mail apps. */
export function ContactActions({
  phone,
  email,
}: ContactActionsProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const phoneNumber = getDialableNumber(phone ?? "");
  const actions = compact([
    phoneNumber && { label: "Call", icon: Phone, url: `tel:${phoneNumber}` },
    phoneNumber && {
      label: "Text",
      icon: MessageSquareText,
      url: `sms:${phoneNumber}`,
    },
    email && { label: "E-mail", icon: Mail, url: `mailto:${email}` },
  ]);
  if (actions.length === 0) return null;

  async function openUrl(url: string): Promise<void> {
    setHasFailed(false);
    try {
      await Linking.openURL(url);
    } catch {
      // `openURL` also rejects when the user cancels iOS's call prompt.
      const canOpen = await Linking.canOpenURL(url).catch(() => false);
      setHasFailed(!canOpen);
    }
  }

  return (
    <Column>
      <Row wrap>
        {actions.map(({ url, ...button }) => (
          <Button
            key={url}
            {...button}
            variant="secondary"
            onPress={() => void openUrl(url)}
            fill
          />
        ))}
      </Row>
      {hasFailed && (
        <Notice
          tone="warning"
          title="This device couldn't open an app for that."
        />
      )}
    </Column>
  );
}
