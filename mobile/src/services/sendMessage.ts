import { tidyText } from '@miplan/domain/fields';
import { chatDraft } from '@/stores/chatDraft';
import { submit, submitWithFile } from './submit';

/** Queues the chat's draft, with a picture if there is one, and then takes it out of the field. */
export async function sendDraft(photoUri: string | null): Promise<void> {
  const typed = chatDraft.get();
  const text = tidyText(typed) || null;
  if (photoUri) {
    const photo = { uri: photoUri, mime: 'image/jpeg', purpose: 'chat' } as const;
    await submitWithFile(photo, (imagePath) => ({ kind: 'message', body: { text, imagePath } }));
  } else {
    await submit({ kind: 'message', body: { text } });
  }
  // The patient may have gone on typing meanwhile.
  const current = chatDraft.get();
  void chatDraft.set(current.startsWith(typed) ? current.slice(typed.length) : current);
}
