import type { JobSegment } from "@doorstep/domain/job-machine";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { RefreshButton } from "../../components/refresh-button";
import { useIsOwner } from "../../platform/account";
import { IconButton } from "../../ui/icon-button";
import { Segments } from "../../ui/segments";
import { PushPrompt } from "../notifications/push-prompt";
import { OfferList, useOfferList } from "../offers/offer-list";
import { TabScreen } from "../shell/tab-screen";
import { JobList } from "./job-list";

const JOB_SEGMENT_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "in_progress", label: "In progress" },
  { value: "done", label: "Done" },
] as const;

export function JobsScreen(): ReactNode {
  const isOwner = useIsOwner();
  const [segment, setSegment] = useState<JobSegment | "offers">(
    isOwner ? "offers" : "upcoming",
  );
  const offersOption = {
    value: "offers",
    label: "Offers",
    count: useOfferList().data?.pages[0]?.items.length,
  } as const;

  return (
    <TabScreen
      title="Jobs"
      isScrollable={false}
      actions={
        <>
          {isOwner && (
            <IconButton
              label="New job"
              icon={Plus}
              color="primary"
              onPress={() => router.push("/new-job")}
            />
          )}
          <RefreshButton />
        </>
      }
    >
      <Segments
        options={
          isOwner ? [offersOption, ...JOB_SEGMENT_OPTIONS] : JOB_SEGMENT_OPTIONS
        }
        value={segment}
        onChange={setSegment}
      />
      {segment === "offers" ? (
        <OfferList />
      ) : (
        <JobList key={segment} segment={segment} />
      )}
      <PushPrompt />
    </TabScreen>
  );
}
