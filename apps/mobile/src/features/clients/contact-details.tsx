import { formatAddress } from "@doorstep/domain/addresses";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { NameHeader } from "../../components/name-header";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { ContactActions } from "./contact-actions";
import { UnpaidBadge } from "./unpaid-badge";

function DetailsCard({ contact }: { contact: Schemas["Contact"] }): ReactNode {
  const details = [
    { field: "phone", icon: Phone, text: contact.phone },
    { field: "email", icon: Mail, text: contact.email },
    { field: "address", icon: MapPin, text: formatAddress(contact) },
  ].filter(({ text }) => text);
  if (details.length === 0) return null;

  return (
    <Card>
      {details.map(({ field, icon, text }) => (
        <Row key={field} gap="md">
          <Icon glyph={icon} />
          <Text selectable fill>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function ContactDetails({
  contact,
}: {
  contact: Schemas["Contact"];
}): ReactNode {
  return (
    <Column gap="lg">
      <NameHeader name={contact.name}>
        {contact.isFromMarketplace && (
          <Text variant="secondary">Booked you through Doorstep</Text>
        )}
        <UnpaidBadge cents={contact.unpaidCents} />
      </NameHeader>
      <ContactActions phone={contact.phone} email={contact.email} />
      <DetailsCard contact={contact} />
      {contact.notes !== "" && (
        <Section title="Private notes">
          <Card>
            <Text selectable>{contact.notes}</Text>
          </Card>
        </Section>
      )}
    </Column>
  );
}
