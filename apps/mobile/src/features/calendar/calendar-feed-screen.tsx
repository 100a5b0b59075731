import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { QueryScreen } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { useApi } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

const TITLE = "Calendar feed";

function DisabledFeedScreen(): ReactNode {
  const createFeed = useApi().useMutation("post", "/v1/me/calendar-feed");

  return (
    <Screen
      title={TITLE}
      footer={
        <MutationButton
          label="Turn on feed"
          mutation={createFeed}
          onPress={() => createFeed.mutate({})}
        />
      }
    >
      <EmptyState
        icon={CalendarSync}
        title="See your jobs in Google, Apple or Outlook"
        message="You get a private link to subscribe to. It shows each booking's time and job type, and never a client's name or address."
      />
    </Screen>
  );
}

function CopyLinkButton({ url }: { url: string }): ReactNode {
  const copyLink = useMutation({ mutationFn: () => setStringAsync(url) });

  return (
    <>
      {copyLink.data === true && <Notice tone="success" title="Link copied" />}
      {(copyLink.isError || copyLink.data === false) && (
        <Notice
          tone="danger"
          title="That didn't copy. Select the link above to copy it."
        />
      )}
      <Button label="Copy link" icon={Copy} onPress={copyLink.mutate} />
    </>
  );
}

function EnabledFeedScreen({ url }: { url: string }): ReactNode {
  const deleteFeed = useApi().useMutation("delete", "/v1/me/calendar-feed");

  return (
    <Screen title={TITLE} footer={<CopyLinkButton url={url} />}>
      <Section
        title="Your private link"
        hint="Anyone who has it can see when you're booked."
      >
        <Card>
          <Text variant="secondary" color="text" selectable>
            {url}
          </Text>
        </Card>
      </Section>
      <Section
        title="Where to paste it"
        hint="Other calendars can take hours to show a change."
      >
        <ListGroup>
          <ListRow
            title="Apple Calendar"
            subtitle="In Settings: Calendar Accounts › Add Account › Other › Add Subscribed Calendar"
          />
          <ListRow
            title="Google Calendar"
            subtitle="On a computer: Other calendars › From URL"
          />
          <ListRow
            title="Outlook"
            subtitle="On the web: Add calendar › Subscribe from web"
          />
        </ListGroup>
      </Section>
      <MutationButton
        label="Turn off feed"
        variant="danger"
        mutation={deleteFeed}
        confirmation={{
          title: "Turn off the feed?",
          message:
            "This link stops working at once. Turning the feed on again gives you a new one.",
          confirmLabel: "Yes, turn it off",
        }}
        onPress={() => deleteFeed.mutate({})}
      />
    </Screen>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const feedQuery = useApi().useQuery("get", "/v1/me/calendar-feed");

  return (
    <QueryScreen title={TITLE} query={feedQuery}>
      {({ url }) =>
        url ? <EnabledFeedScreen url={url} /> : <DisabledFeedScreen />
      }
    </QueryScreen>
  );
}
