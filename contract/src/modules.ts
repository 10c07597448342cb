export const MODULES = [
  'ledgers',
  'products',
  'receivables',
  'payables',
  'addressBook',
  'sharePdf',
  'sms',
] as const;
export type Module = (typeof MODULES)[number];

/** Returns the known modules in `names`, ignoring case, once each and in a fixed order. */
export function normalizeModules(names: readonly string[]): Module[] {
  const lowerCaseNames = names.map((name) => name.trim().toLowerCase());
  return MODULES.filter((module) => lowerCaseNames.includes(module.toLowerCase()));
}

/** Returns every subset of `MODULES`. */
export function listModuleSets(): Module[][] {
  let subsets: Module[][] = [[]];
  for (const module of MODULES) {
    subsets = subsets.flatMap((subset) => [subset, [...subset, module]]);
  }
  return subsets;
}

export function intersectModules(modules: readonly Module[], granted: readonly string[]): Module[] {
  return modules.filter((module) => granted.includes(module));
}
