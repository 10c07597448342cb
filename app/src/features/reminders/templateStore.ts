import { z } from 'zod';
import type { PersistedStore, StoreDefinition } from '../../core/persistedStore';
import type { TemplateInput } from './templateRules';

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
type TemplateStore = PersistedStore<TemplateState>;

export const TEMPLATE_STORE: StoreDefinition<TemplateState> = {
  key: 'carryfolio.templates',
  schema: z.object({ templates: z.array(templateSchema) }),
  defaults: { templates: [] },
  migrations: [],
};

/** Returns the id of the new template. */
export async function createTemplate(
  store: TemplateStore,
  ownerUid: string,
  input: TemplateInput,
  now: number,
): Promise<string> {
  const id = `${now.toString(36)}-${Math.random().toString(36).slice(2)}`;
  const createdAt = new Date(now).toISOString();
  const template = { id, ownerUid, ...input, createdAt, updatedAt: createdAt };
  await store.update(({ templates }) => ({ templates: [...templates, template] }));
  return id;
}

export function updateTemplate(
  store: TemplateStore,
  id: string,
  input: TemplateInput,
  now: number,
): Promise<void> {
  const changes = { ...input, updatedAt: new Date(now).toISOString() };
  return store.update(({ templates }) => ({
    templates: templates.map((template) =>
      template.id === id ? { ...template, ...changes } : template,
    ),
  }));
}

export function deleteTemplate(store: TemplateStore, id: string): Promise<void> {
  return store.update(({ templates }) => ({
    templates: templates.filter((template) => template.id !== id),
  }));
}
