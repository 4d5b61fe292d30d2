import { errorText } from '@/i18n/errorText';
import { syncNow } from '@/services/sync';
import { showToast } from '@/stores/toast';

/** Waits for something to be saved on the phone. When it cannot be, says so and gives false. */
export async function savedOrTold(saving: Promise<unknown>): Promise<boolean> {
  try {
    await saving;
    return true;
  } catch {
    showToast({ text: errorText('phone_storage') });
    return false;
  }
}

/** For pull to refresh and retry buttons. */
export async function refreshRecords(): Promise<void> {
  const failure = await syncNow();
  if (failure) showToast({ text: errorText(failure.code) });
}
