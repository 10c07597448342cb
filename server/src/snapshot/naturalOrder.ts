/** Ignores case and compares digit runs by value, so "p-2" precedes "P-10". */
export const compareNaturally = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' })
  .compare;
