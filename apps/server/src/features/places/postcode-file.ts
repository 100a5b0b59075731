import type { Place } from "@doorstep/contract/places";
import { readFile } from "node:fs/promises";
import { US_POSTCODE_FILE, listTerritoryPlaces } from "./united-states";

type PlacesByPostcode = ReadonlyMap<string, Place>;

const placesByFile = new Map<string | null, Promise<PlacesByPostcode>>();

export function normalizePostcode(postcode: string): string {
  return postcode.toUpperCase().replace(/[\s-]/g, "");
}

/** Parses GeoNames' tab-separated postal code format. */
function parsePostcodeFile(text: string): PlacesByPostcode {
  const places = new Map<string, Place>();

  for (const line of text.split("\n")) {
    const [, postcode, town, region, regionCode = "", , , , , lat, lng] =
      line.split("\t");
    if (!postcode || !lat || !lng) continue;

    const name = [town, /^[A-Z]+$/.test(regionCode) ? regionCode : region]
      .filter(Boolean)
      .join(", ");
    places.set(normalizePostcode(postcode), {
      name,
      lat: Number(lat),
      lng: Number(lng),
    });
  }

  return places;
}

async function readPlaces(
  postcodeFile: string | null,
): Promise<PlacesByPostcode> {
  const places = parsePostcodeFile(
    await readFile(postcodeFile ?? US_POSTCODE_FILE, "utf8"),
  );

  return postcodeFile
    ? places
    : new Map([...places, ...(await listTerritoryPlaces())]);
}

/** Reads `postcodeFile` once per process. Null selects the United States. */
export function loadPlaces(
  postcodeFile: string | null,
): Promise<PlacesByPostcode> {
  const places = placesByFile.get(postcodeFile) ?? readPlaces(postcodeFile);
  placesByFile.set(postcodeFile, places);

  return places;
}
