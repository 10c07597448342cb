import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime';
import { useSession } from '../session/useSession';
import type { SmsTemplate } from './templateStore';

/** Returns the signed-in user's templates, oldest first. */
export function useTemplates(): SmsTemplate[] {
  const authUid = useSession()?.authUid;
  const templates = useStore(useRuntime().templateStore, (state) => state.templates);
  return templates.filter((template) => template.ownerUid === authUid);
}
