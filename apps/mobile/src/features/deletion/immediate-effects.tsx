import { ERASURE_DELAY_DAYS } from "@doorstep/domain/deletion";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Inbox from "lucide-react-native/icons/inbox";
import LogOut from "lucide-react-native/icons/log-out";
import MailX from "lucide-react-native/icons/mail-x";
import Repeat from "lucide-react-native/icons/repeat";
import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useBusiness } from "../../platform/account";
import { formatCount } from "../../platform/format/count";
import { useMoneyFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";

function SignOutRow(): ReactNode {
  return (
    <ListRow
      icon={LogOut}
      title="You're signed out everywhere"
      subtitle="This account can't sign in again."
    />
  );
}

function OwnerEffects({
  closure,
}: {
  closure: Schemas["BusinessClosure"];
}): ReactNode {
  const business = useBusiness();
  const { formatMoney } = useMoneyFormat();

  return (
    <>
      {closure.unbilledJobCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(closure.unbilledJobCount, "job isn't", "jobs aren't")} billed yet`}
          message="Request payment first. Work you've started can't be charged afterward."
        />
      )}
      <ListGroup>
        <ListRow
          icon={Store}
          title={`${business.name} closes`}
          subtitle={
            business.onboardedAt
              ? "Your public profile and calendar feed go offline."
              : "Your unfinished setup is discarded."
          }
        />
        {closure.cancelledJobCount > 0 && (
          <ListRow
            icon={CalendarX}
            title={`${formatCount(closure.cancelledJobCount, "upcoming job is", "upcoming jobs are")} cancelled`}
            subtitle="We tell your clients. Call any who don't get your e-mails."
          />
        )}
        {closure.seriesCount > 0 && (
          <ListRow
            icon={Repeat}
            title={formatCount(
              closure.seriesCount,
              "repeating job stops",
              "repeating jobs stop",
            )}
          />
        )}
        {closure.pendingOfferCount > 0 && (
          <ListRow
            icon={Inbox}
            title={formatCount(
              closure.pendingOfferCount,
              "open offer ends",
              "open offers end",
            )}
          />
        )}
        {closure.memberCount > 0 && (
          <ListRow
            icon={Users}
            title={`${formatCount(closure.memberCount, "team member is", "team members are")} released`}
            subtitle="Their own data isn't deleted."
          />
        )}
        {closure.invitationCount > 0 && (
          <ListRow
            icon={MailX}
            title={`${formatCount(closure.invitationCount, "invitation is", "invitations are")} withdrawn`}
          />
        )}
        {closure.unpaidCents > 0 && (
          <ListRow
            icon={Banknote}
            title={`${formatMoney(closure.unpaidCents)} is still owed to you`}
            subtitle={`Card payments still reach you for ${ERASURE_DELAY_DAYS} days. Collect any others yourself.`}
          />
        )}
        <SignOutRow />
      </ListGroup>
    </>
  );
}

function TeamRemovalRow({ openJobCount }: { openJobCount: number }): ReactNode {
  const business = useBusiness();

  return (
    <ListRow
      icon={Users}
      title={`You leave ${business.name}`}
      subtitle={
        openJobCount > 0
          ? `${formatCount(openJobCount, "open job goes", "open jobs go")} to the owner.`
          : undefined
      }
    />
  );
}

export function ImmediateEffects({
  preview: { businessClosure, teamRemoval },
}: {
  preview: Schemas["DeletionPreview"];
}): ReactNode {
  if (businessClosure) return <OwnerEffects closure={businessClosure} />;

  return (
    <ListGroup>
      {teamRemoval && <TeamRemovalRow {...teamRemoval} />}
      <SignOutRow />
    </ListGroup>
  );
}
