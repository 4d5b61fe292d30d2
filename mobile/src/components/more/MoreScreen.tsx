import { router, type Href } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formLayout } from '@/components/account/layout';
import { SignOutButton } from '@/components/account/SignOutButton';
import type { Glyph } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TabPage } from '@/components/ui/TabPage';
import { useProfessionalName } from '@/hooks/useSession';
import type { more } from '@/i18n/es/more';

type Row = [name: keyof typeof more.rows, icon: Glyph, href: Href];

const SECTIONS: [title: keyof typeof more.sections, rows: Row[]][] = [
  [
    'records',
    [
      ['checkIn', 'happy-outline', '/check-in'],
      ['history', 'calendar-outline', '/check-in/historial'],
      ['routine', 'barbell-outline', '/rutina'],
      ['reports', 'document-text-outline', '/informes'],
    ],
  ],
  [
    'settings',
    [
      ['profile', 'person-outline', '/perfil'],
      ['notifications', 'notifications-outline', '/notificaciones'],
      ['privacy', 'lock-closed-outline', '/privacidad'],
      ['notice', 'medkit-outline', '/aviso'],
    ],
  ],
];

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const name = useProfessionalName();
  return (
    <TabPage title={t('common:tabs.more')} subtitle={t('withProfessional', { name })}>
      {SECTIONS.map(([title, rows]) => (
        <Fragment key={title}>
          <SectionTitle title={t(`sections.${title}`)} />
          {rows.map(([row, icon, href]) => (
            <LinkRow
              key={row}
              icon={icon}
              label={t(`rows.${row}.label`)}
              hint={t(`rows.${row}.hint`)}
              onPress={() => router.push(href)}
            />
          ))}
        </Fragment>
      ))}
      <View style={formLayout.apart}>
        <SignOutButton />
      </View>
    </TabPage>
  );
}
