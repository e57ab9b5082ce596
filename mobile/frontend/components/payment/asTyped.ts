/** Cents as they stand in a field, where nothing means zero. */
export const asTyped = (cents: number): string => (cents === 0 ? '' : (cents / 100).toFixed(2));
