import { listContacts } from '../../local-db/repositories/contacts';
import type { ContactRow } from '../../local-db/rows';
import type { ListSource } from '../companies/ListSource';

export function createContactSource(search: string): ListSource<ContactRow, { search: string }> {
  return {
    key: ['contacts', search],
    readSummary: async () => ({ search }),
    readRows: (reader, after) => listContacts(reader, search, after),
  };
}
