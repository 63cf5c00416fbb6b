import { groupBy, sortBy } from "es-toolkit";
import { toSearchKey } from "./text.js";

export const DEFAULT_ENTRANCE_NAMES = { ar: "المدخل", en: "Entrance" };

// Matches the word in "Entrance", "Entrance 2" and the display name "Entrance (2)".
const DEFAULT_ENTRANCE_PATTERN = new RegExp(
  String.raw`^(${Object.values(DEFAULT_ENTRANCE_NAMES).join("|")})(?=[ \d()]*$)`,
);

/** Returns the default entrance's name in `language`, and any other `name` unchanged. */
export function translateStandName(name, language) {
  return name && name.replace(DEFAULT_ENTRANCE_PATTERN, DEFAULT_ENTRANCE_NAMES[language]);
}

/** Names have one key when they are displayed alike, as the default entrance's two names are. */
function toNameKey(name) {
  return toSearchKey(translateStandName(name, "en"));
}

/** Returns true when an unarchived stand other than `id` has `name`, as search compares text. */
export function isStandNameTaken(stands, { id, name }) {
  const nameKey = toNameKey(name);
  return stands.some(
    (stand) => stand.id !== id && !stand.archived && toNameKey(stand.name) === nameKey,
  );
}

/**
 * Adds a `displayName` to each of a venue's stands. Stands that share a name are numbered in order
 * of creation, unless the stand is the only unarchived one of them.
 */
export function addDisplayNames(stands) {
  // The prefix keeps a name such as "__proto__" an ordinary key.
  const standsByName = groupBy(stands, ({ name }) => `name:${toNameKey(name)}`);
  return Object.values(standsByName).flatMap((sameNameStands) =>
    sortBy(sameNameStands, ["createdAt", "id"]).map((stand, index) => {
      const isAmbiguous = stand.archived
        ? sameNameStands.length > 1
        : isStandNameTaken(sameNameStands, stand);
      return { ...stand, displayName: isAmbiguous ? `${stand.name} (${index + 1})` : stand.name };
    }),
  );
}
