import { z } from 'zod';
import type { StoreDefinition } from '../../core/persistedStore';

const templateSchema = z.object({
  id: z.string(),
  /** The `authUid` of the user who wrote it. */
  ownerUid: z.string(),
  name: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type SmsTemplate = z.infer<typeof templateSchema>;

export interface TemplateState {
  templates: SmsTemplate[];
}

export const TEMPLATE_STORE: StoreDefinition<TemplateState> = {
  key: 'carryfolio.templates',
  schema: z.object({ templates: z.array(templateSchema) }),
  defaults: { templates: [] },
  migrations: [],
};
