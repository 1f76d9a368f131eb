const numberFormat = new Intl.NumberFormat('en-GB');

/** "1,200 kg" or "12.5 kg". */
export function formatWeight(weightKg: number): string {
  return `${numberFormat.format(weightKg)} kg`;
}

/** "1 pallet" or "3 pallets". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
}
