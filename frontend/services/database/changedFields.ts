/**
 * The fields of `changes` whose values differ from `record`, so that saving a form does not
 * overwrite what another phone changed in its other fields. The fields of each `linkedFields`
 * group depend on each other: when one differs, the result has the whole group.
 */
export function getChangedFields<Fields extends object>(
  record: Fields,
  changes: Partial<Fields>,
  linkedFields: readonly (readonly (keyof Fields)[])[] = [],
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const field of Object.keys(changes) as (keyof Fields)[]) {
    const value = changes[field];
    if (value === undefined || JSON.stringify(value) === JSON.stringify(record[field])) continue;
    for (const linkedField of linkedFields.find((group) => group.includes(field)) ?? [field]) {
      const linkedValue = changes[linkedField];
      changedFields[linkedField] = linkedValue === undefined ? record[linkedField] : linkedValue;
    }
  }
  return changedFields;
}

export function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
