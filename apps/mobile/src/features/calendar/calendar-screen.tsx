import { max } from "date-fns/max";
import { chunk } from "es-toolkit/array";
import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { QueryFallback, getVisibleData } from "../../components/query-view";
import { useAccount, useIsOwner } from "../../platform/account";
import { useTimeZoneNote } from "../../platform/format/time-zones";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { IconButton } from "../../ui/icon-button";
import { Divider } from "../../ui/layout";
import { Segments } from "../../ui/segments";
import { SPACING } from "../../ui/tokens";
import { openAvailability } from "../availability/open-availability";
import { TabScreen } from "../shell/tab-screen";
import { DateToolbar } from "./date-toolbar";
import { GridText } from "./grid-text";
import { openNewJob } from "./new-job-cells";
import { PeopleHeader, PeopleSelect } from "./people-header";
import { TimeGrid } from "./time-grid";
import { UnreservedVisitsBanner } from "./unreserved-visits-banner";
import {
  useCalendarState,
  type CalendarState,
  type CalendarView,
} from "./use-calendar-state";
import { useCalendarWeek } from "./use-calendar-week";
import { WeekStrip } from "./week-strip";

const VIEW_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
] as const;

/** A phone fits seven columns. A larger team is shown in groups. */
const GROUP_SIZE_BY_VIEW: Record<CalendarView, number> = { day: 7, week: 1 };

interface CalendarGridProps {
  state: CalendarState;
  people: Schemas["CalendarPerson"][];
}

function CalendarGrid({ state, people }: CalendarGridProps): ReactNode {
  const { formatDay } = useDateFormat();
  const isWeek = state.view === "week";
  const columns = state.visibleDays.flatMap((day) =>
    people.map((person) => ({
      key: `${day.getTime()}:${person.id}`,
      label: isWeek ? formatDay(day) : person.displayName,
      day,
      person,
    })),
  );

  return (
    <>
      {people.length > 1 && (
        <PeopleHeader people={people} onSelect={state.showWeek} />
      )}
      <TimeGrid
        key={columns.map((column) => column.key).join()}
        columns={columns}
        now={state.now}
      />
    </>
  );
}

function TimeZoneLabel(): ReactNode {
  const note = useTimeZoneNote();
  if (note === null) return null;

  return (
    <GridText
      color="muted"
      align="center"
      numberOfLines={2}
      style={{ padding: SPACING.xs, flexShrink: 0 }}
    >
      {note}
    </GridText>
  );
}

export function CalendarScreen(): ReactNode {
  const { user } = useAccount();
  const isOwner = useIsOwner();
  const state = useCalendarState();
  const calendarQuery = useCalendarWeek(state.weekStart);

  const calendar = getVisibleData(calendarQuery);
  const groups = chunk(calendar?.people ?? [], GROUP_SIZE_BY_VIEW[state.view]);
  const people =
    groups.find((group) => group.some(({ id }) => id === state.personId)) ??
    groups[0] ??
    [];
  const weekPerson = state.view === "week" ? people[0] : undefined;
  const firstVisibleDay = state.view === "week" ? state.weekStart : state.day;

  return (
    <TabScreen
      title="Calendar"
      isScrollable={false}
      actions={
        <>
          {isOwner && (
            <IconButton
              label="New job"
              icon={Plus}
              color="primary"
              onPress={() =>
                openNewJob(max([firstVisibleDay, state.now]), weekPerson?.id)
              }
            />
          )}
          <IconButton
            label="Hours and time off"
            icon={Clock}
            onPress={() => openAvailability(weekPerson?.id ?? user.id)}
          />
        </>
      }
    >
      <Segments
        options={VIEW_OPTIONS}
        value={state.view}
        onChange={state.setView}
      />
      <UnreservedVisitsBanner visits={calendar?.unreservedVisits ?? []} />
      {groups.length > 1 && (
        <PeopleSelect
          groups={groups}
          people={people}
          onSelect={state.setPersonId}
        />
      )}
      <DateToolbar state={state} />
      <WeekStrip state={state} people={people} />
      <Divider />
      {people.length > 0 ? (
        <CalendarGrid state={state} people={people} />
      ) : (
        <ScrollView contentContainerStyle={{ padding: SPACING.lg }}>
          <QueryFallback query={calendarQuery} />
        </ScrollView>
      )}
      <TimeZoneLabel />
    </TabScreen>
  );
}
