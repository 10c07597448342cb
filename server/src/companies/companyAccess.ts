import type { ListedCompany } from '@carryfolio/contract/phoneApi';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { permissions, snapshots } from '../db/schema';
import { buildCompanyList } from './companyList';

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

export async function listCompanies(
  database: Database,
  user: UserIdentity,
): Promise<ListedCompany[]> {
  return buildCompanyList(await selectPermittedSnapshots(database, user));
}
