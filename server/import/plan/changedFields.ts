/**
 * The fields to apply: those that changed in the file since the last import. A field that no import has carried
 * before has nothing to be compared with, so `mayReplace` decides whether the file or the app wins.
 */
export function changedFields<Fields extends object>(
  inFile: Fields,
  lastImported: Partial<Fields> | null,
  mayReplace: (name: keyof Fields) => boolean,
): Partial<Fields> {
  const names = (Object.keys(inFile) as (keyof Fields)[]).filter((name) =>
    lastImported?.[name] === undefined
      ? inFile[name] !== null && mayReplace(name)
      : inFile[name] !== lastImported[name],
  );
  return Object.fromEntries(names.map((name) => [name, inFile[name]])) as Partial<Fields>;
}

/** True when `known` already holds every one of these values. */
export function isCoveredBy<Fields extends object>(fields: Fields, known: Partial<Fields> | null): boolean {
  return (Object.keys(fields) as (keyof Fields)[]).every((name) => fields[name] === known?.[name]);
}
