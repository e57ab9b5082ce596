/** A line of "Label: value" for each value that there is, for the operator to read. */
export const listFacts = (facts: Record<string, string | false | null | undefined>): string =>
  Object.entries(facts)
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('\n');
