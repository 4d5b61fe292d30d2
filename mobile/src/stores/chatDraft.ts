import * as z from 'zod/mini';
import { localValue } from './localValues';

export const chatDraft = localValue('chat-draft', z.string(), '');

/** Puts a suggested opening in the chat's field, after whatever the patient had typed there. */
export function proposeInChat(text: string) {
  const typed = chatDraft.get().trimEnd();
  if (!typed.includes(text.trim())) void chatDraft.set(typed ? `${typed}\n${text}` : text);
}
