import { getCyclicItem } from "../cycle";
import { DEMO_PLACE_NAME } from "./businesses";

export interface Homeowner {
  email: string;
  firstName: string;
  addressText: string;
  /** From DEMO_CENTER. */
  distanceKm: number;
  bearingRadians: number;
}

// prettier-ignore
const FIRST_NAMES = [
  "Daniel", "Priya", "Marcus", "Elena", "Tom", "Aisha", "Grace", "Luis", "Hannah", "Wei",
  "Noah", "Fatima", "Owen", "Camille", "Jorge", "Ruth", "Andre", "Keiko", "Ben", "Nadia",
  "Victor", "Leah", "Omar", "Joan", "Felix", "Tessa", "Ravi", "Colleen", "Isaac", "Zoë",
];

// prettier-ignore
const STREET_NAMES = [
  "Alder Street", "Larkspur Lane", "Millrace Road", "Juniper Court", "Foxglove Avenue",
  "Tanager Drive", "Old Quarry Road", "Hawthorn Place", "Kestrel Way",
];

export const DEMO_HOMEOWNER: Homeowner = {
  email: "homeowner@example.com",
  firstName: "Maya",
  addressText: `214 Linden Row, ${DEMO_PLACE_NAME}`,
  distanceKm: 4,
  bearingRadians: 0,
};

export const OTHER_HOMEOWNERS = FIRST_NAMES.map(
  (firstName, index): Homeowner => ({
    email: `homeowner${index + 1}@example.com`,
    firstName,
    addressText: `${18 + index * 23} ${getCyclicItem(STREET_NAMES, index)}, ${DEMO_PLACE_NAME}`,
    distanceKm: getCyclicItem([3, 11, 6, 16, 2, 8, 13], index),
    bearingRadians: index,
  }),
);

export const HOMEOWNERS = [DEMO_HOMEOWNER, ...OTHER_HOMEOWNERS];
