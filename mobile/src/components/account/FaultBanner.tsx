import { Banner } from '@/components/ui/Banner';
import { errorText } from '@/i18n/errorText';

/** Says why a call failed, when no single field is the cause. */
export function FaultBanner({ code }: { code: string | null }) {
  if (!code) return null;
  const icon = code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Banner icon={icon} tint="error" text={errorText(code)} />;
}
