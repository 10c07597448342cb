import type { ListedCompany } from '@carryfolio/contract/phoneApi';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { permissions, snapshots } from '../db/schema';
import { computeDataVersion } from '../snapshot/dataVersion';
import { compareNaturally } from '../snapshot/naturalOrder';

interface UserIdentity {
  authUid: string;
  installationId: string;
}

/** Returns the current snapshots that `user` may read, limited to `companyId` if it is given. */
export function selectPermittedSnapshots(
  database: Database,
  user: UserIdentity,
  companyId?: string,
) {
  return database
    .select({ snapshot: snapshots, modules: permissions.modules })
    .from(permissions)
    .innerJoin(snapshots, eq(snapshots.companyId, permissions.companyId))
    .where(
      and(
        eq(permissions.authUid, user.authUid),
        eq(snapshots.installationId, user.installationId),
        isNull(snapshots.replacedAt),
        companyId === undefined ? undefined : eq(permissions.companyId, companyId),
      ),
    );
}

/** Sorted by name, with the latest financial year first. */
export async function listCompanies(
  database: Database,
  user: UserIdentity,
): Promise<ListedCompany[]> {
  const permitted = await selectPermittedSnapshots(database, user);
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
        compareNaturally(b.fyStart, a.fyStart) ||
        compareNaturally(a.id, b.id),
    );
}
