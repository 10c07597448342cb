import type { Runtime } from '../runtime/Runtime';
import type { TemplateInput } from './templateRules';

/** Returns the id of the new template. */
export async function createTemplate(
  { services, sessionStore, templateStore }: Runtime,
  input: TemplateInput,
): Promise<string> {
  const ownerUid = sessionStore.getState().session?.authUid;
  if (!ownerUid) throw new Error('createTemplate requires a session.');
  const now = services.clock.now();
  const id = `${now.toString(36)}-${Math.random().toString(36).slice(2)}`;
  const createdAt = new Date(now).toISOString();
  const template = { id, ownerUid, ...input, createdAt, updatedAt: createdAt };
  await templateStore.update(({ templates }) => ({ templates: [...templates, template] }));
  return id;
}

export function updateTemplate(
  { services, templateStore }: Runtime,
  id: string,
  input: TemplateInput,
): Promise<void> {
  const changes = { ...input, updatedAt: new Date(services.clock.now()).toISOString() };
  return templateStore.update(({ templates }) => ({
    templates: templates.map((template) =>
      template.id === id ? { ...template, ...changes } : template,
    ),
  }));
}

export function deleteTemplate({ templateStore }: Runtime, id: string): Promise<void> {
  return templateStore.update(({ templates }) => ({
    templates: templates.filter((template) => template.id !== id),
  }));
}
