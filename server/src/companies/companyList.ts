import { compareDays } from '@carryfolio/contract/calendarDay';
import type { Module } from '@carryfolio/contract/modules';
import type { ListedCompany } from '@carryfolio/contract/phoneApi';
import type { SnapshotMetadata } from '../snapshot/buildSnapshot';
import { computeDataVersion } from '../snapshot/dataVersion';
import { compareNaturally } from '../snapshot/naturalOrder';

interface PermittedSnapshot {
  snapshot: SnapshotMetadata & { companyId: string; pushedAt: Date };
  modules: Module[];
}

/** Sorted by name, with the latest financial year first. */
export function buildCompanyList(permitted: PermittedSnapshot[]): ListedCompany[] {
  return permitted
    .map(({ snapshot, modules }) => ({
      id: snapshot.companyId,
      ...snapshot.company,
      dataVersion: computeDataVersion(snapshot.contentHash, modules),
      pushedAt: snapshot.pushedAt.toISOString(),
      modules,
    }))
    .sort(
      (a, b) =>
        compareNaturally(a.name, b.name) ||
        compareDays(b.fyStart, a.fyStart) ||
        compareNaturally(a.id, b.id),
    );
}
