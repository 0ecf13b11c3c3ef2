/** The fields that the user changed, so that a save never undoes someone else's edit of another field. */
export function changesOf<Values extends object>(
  values: Values,
  before: Partial<Record<keyof Values, unknown>> = {},
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
