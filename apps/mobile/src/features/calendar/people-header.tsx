import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../platform/runtime";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Sheet } from "../../ui/sheet";
import { SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { DropdownButton } from "./dropdown-button";
import { HOUR_GUTTER_WIDTH } from "./grid-layout";
import { GridText } from "./grid-text";

type People = Schemas["CalendarPerson"][];

interface PeopleProps {
  people: People;
  onSelect: (personId: string) => void;
}

/** Heads the columns of the team's day. */
export function PeopleHeader({ people, onSelect }: PeopleProps): ReactNode {
  const colors = useColors();

  return (
    <Row
      gap="none"
      align="stretch"
      style={[styles.header, { borderColor: colors.divider }]}
    >
      {people.map(({ id, displayName }) => {
        const [firstName, ...otherNames] = displayName.split(" ");

        return (
          <Touchable
            key={id}
            aria-label={`${displayName}'s week`}
            onPress={() => onSelect(id)}
            style={[styles.person, { borderColor: colors.divider }]}
          >
            <GridText>{firstName}</GridText>
            {otherNames.length > 0 && (
              <GridText color="muted">{otherNames.join(" ")}</GridText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

function joinNames(people: People): string {
  return people.map((person) => person.displayName).join(", ");
}

/** Chooses which of `groups` the grid shows. `people` is the current group. */
export function PeopleSelect({
  groups,
  people,
  onSelect,
}: PeopleProps & { groups: People[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectGroup([firstPerson]: People): void {
    if (firstPerson) onSelect(firstPerson.id);
    setIsOpen(false);
  }

  return (
    <>
      <Row style={{ paddingRight: SPACING.lg }}>
        <DropdownButton
          action="choose whose calendar"
          value={joinNames(people)}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isOpen && (
        <Sheet title="Whose calendar" onClose={() => setIsOpen(false)}>
          <ListGroup>
            {groups.map((group) => (
              <ListRow
                key={group[0]?.id}
                title={joinNames(group)}
                trailing={
                  group === people && <Icon glyph={Check} color="primary" />
                }
                onPress={() => selectGroup(group)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: HOUR_GUTTER_WIDTH, borderBottomWidth: 1 },
  person: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderLeftWidth: 1,
  },
});
