import { z } from 'zod';
import type { StoreDefinition } from '../../core/persistedStore';

const settingsSchema = z.object({
  ledgerEndIsToday: z.boolean(),
  itemOrder: z.enum(['name', 'code']),
  watermarkOn: z.boolean(),
  theme: z.enum(['auto', 'light', 'dark']),
  lastCompanyId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  key: 'carryfolio.settings',
  schema: settingsSchema,
  defaults: {
    ledgerEndIsToday: false,
    itemOrder: 'name',
    watermarkOn: true,
    theme: 'auto',
    lastCompanyId: null,
  },
  migrations: [],
};
