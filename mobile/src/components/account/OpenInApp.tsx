import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openInInstalledApp } from '@/device/installedApp';
import { formLayout } from './layout';

/** Shows only in a phone's browser, where a link lands when a mail or chat app keeps it from the installed app. */
export function OpenInApp({ path, variant }: { path: string; variant: 'filled' | 'soft' }) {
  const { t } = useTranslation('account');
  const open = openInInstalledApp;
  if (!open) return null;
  return (
    <>
      <Button label={t('app.open')} icon="phone-portrait-outline" variant={variant} onPress={() => open(path)} />
      <Text variant="caption" tone="muted" center style={formLayout.closing}>
        {t('app.orHere')}
      </Text>
    </>
  );
}
