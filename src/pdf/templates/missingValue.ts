/** Stands for a value that the source does not give. */
export const MISSING_VALUE = '—';
