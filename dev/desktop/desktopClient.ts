import type { CompanyPush } from '@carryfolio/contract/books';
import type { UserPush } from '@carryfolio/contract/push/schemas';

/** The calls that a desktop installation makes. Each rejects unless the server accepts it. */
export interface DesktopClient {
  putCompany(companyId: string, push: CompanyPush): Promise<void>;
  deleteCompany(companyId: string): Promise<void>;
  putUser(userId: string, user: UserPush): Promise<void>;
  deleteUser(userId: string): Promise<void>;
}

export function createDesktopClient(serverUrl: string, installationKey: string): DesktopClient {
  async function sendRequest(method: string, collection: string, id: string, body?: unknown) {
    const path = `/desktop/${collection}/${encodeURIComponent(id)}`;
    const response = await fetch(serverUrl + path, {
      method,
      headers: { Authorization: `Bearer ${installationKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${responseText}`);
    }
  }

  return {
    putCompany: (companyId, push) => sendRequest('PUT', 'companies', companyId, push),
    deleteCompany: (companyId) => sendRequest('DELETE', 'companies', companyId),
    putUser: (userId, user) => sendRequest('PUT', 'users', userId, user),
    deleteUser: (userId) => sendRequest('DELETE', 'users', userId),
  };
}
