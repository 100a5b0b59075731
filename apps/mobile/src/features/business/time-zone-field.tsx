import { sortBy } from "es-toolkit/array";
import Globe from "lucide-react-native/icons/globe";
import { useState, type ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { useBusiness } from "../../platform/account";
import { formatTimeZone, getCityName } from "../../platform/format/time-zones";
import { useApi } from "../../platform/runtime";
import { Field } from "../../ui/field";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";

const MAX_RESULT_COUNT = 40;

interface TimeZone {
  id: string;
  name: string;
}

function searchTimeZones(timeZones: TimeZone[], search: string): TimeZone[] {
  const matches = timeZones.filter(({ id, name }) =>
    [getCityName(id), id, name].some((text) =>
      text.toLowerCase().includes(search.toLowerCase()),
    ),
  );

  // "Eastern Time" precedes "Eastern European Time", and America/New_York precedes America/Indiana/Vevay.
  const sortedMatches = sortBy(matches, [
    ({ name }) => name.length,
    ({ id }) => id.split("/").length,
  ]);

  return sortedMatches.slice(0, MAX_RESULT_COUNT);
}

function TimeZoneSheet({
  onChoose,
  onClose,
}: {
  onChoose: (timeZoneId: string) => void;
  onClose: () => void;
}): ReactNode {
  const [search, setSearch] = useState("");
  const query = useApi().useQuery("get", "/v1/time-zones", undefined, {
    select: ({ timeZones }) => searchTimeZones(timeZones, search),
    gcTime: 0,
  });

  return (
    <Sheet title="Time zone" onClose={onClose}>
      <TextField
        label="City or time zone"
        autoFocus
        autoCorrect={false}
        onChangeText={(text) => setSearch(text.trim())}
      />
      <QueryView query={query} skeletonCardCount={1}>
        {(timeZones) =>
          search === "" || timeZones.length === 0 ? (
            <Text color="muted">
              Try a large city, such as Chicago, or a name, such as Pacific
              Time.
            </Text>
          ) : (
            <ListGroup>
              {timeZones.map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={getCityName(id)}
                  subtitle={name}
                  onPress={() => onChoose(id)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

export function TimeZoneField({
  timeZone,
  onChange,
}: {
  timeZone: string;
  onChange: (timeZoneId: string) => void;
}): ReactNode {
  const isChanged = timeZone !== useBusiness().timeZone;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field label="Time zone" hint="Your working hours follow this time zone.">
      <ListGroup>
        <ListRow
          icon={Globe}
          title={formatTimeZone(timeZone)}
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      {isChanged && (
        <Notice
          tone="warning"
          title={`Working hours move to ${formatTimeZone(timeZone)}`}
          message="Booked jobs don't move with them, so some may fall outside your hours. Check Calendar after saving."
        />
      )}
      {isChoosing && (
        <TimeZoneSheet
          onChoose={(timeZoneId) => {
            onChange(timeZoneId);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
