import { partition } from "es-toolkit/array";
import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { QueryView } from "../../components/query-view";
import { useApi, type Schemas } from "../../platform/runtime";
import { ChipGroup } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useSetJob } from "./job-queries";

type Candidate = Schemas["AssigneeOptions"]["people"][number];

interface CandidateFieldProps {
  candidates: Candidate[];
  value: string | null;
  onChange: (assigneeId: string) => void;
}

function CandidateField({
  candidates,
  value,
  onChange,
}: CandidateFieldProps): ReactNode {
  if (candidates.length === 0)
    return (
      <Notice
        tone="muted"
        title="Nobody else has this trade"
        message="Invite someone, or set a member's trades, under Team in the menu."
      />
    );

  const [freePeople, busyPeople] = partition(
    candidates,
    (person) => person.isFree,
  );

  return (
    <>
      {freePeople.length > 0 ? (
        <ChipGroup
          label="Free for this job"
          options={freePeople.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          }))}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Notice
          tone="warning"
          title="Nobody else is free"
          message="Choose another time for the work first."
        />
      )}
      {busyPeople.length > 0 && (
        <Text variant="secondary">
          Busy or off then:{" "}
          {busyPeople.map((person) => person.displayName).join(", ")}
        </Text>
      )}
    </>
  );
}

export function ReassignSheet({
  job,
  onClose,
}: {
  job: Schemas["Job"];
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const [assigneeId, setAssigneeId] = useState<string | null>(null);

  const params = { path: { id: job.id } };
  const optionsQuery = api.useQuery("get", "/v1/jobs/{id}/assignees", {
    params,
  });
  const reassignJob = api.useMutation("post", "/v1/jobs/{id}/reassign", {
    onSuccess: useSetJob(),
  });

  const assignee = optionsQuery.data?.people.find(
    (person) => person.id === assigneeId && person.isFree,
  );

  // The present assignee is a candidate only for a job without a slot, once their conflict is gone.
  const isCandidate = (person: Candidate): boolean =>
    person.id !== job.assigneeId || (job.needsRescheduling && person.isFree);

  return (
    <Sheet
      title="Reassign job"
      onClose={onClose}
      footer={
        <MutationButton
          label={assignee ? `Assign to ${assignee.displayName}` : "Assign"}
          blockedBy={assignee ? undefined : "Choose a person"}
          mutation={reassignJob}
          onPress={() =>
            assignee &&
            reassignJob.mutate(
              { params, body: { assigneeId: assignee.id } },
              { onSuccess: onClose },
            )
          }
        />
      }
    >
      <QueryView query={optionsQuery} skeletonCardCount={1}>
        {({ people }) => (
          <CandidateField
            candidates={people.filter(isCandidate)}
            value={assigneeId}
            onChange={setAssigneeId}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
