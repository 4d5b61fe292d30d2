import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { DrawingName } from '@/components/ui/Drawing';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { formLayout } from './layout';

interface Props {
  drawing: DrawingName;
  title: string;
  text: string;
  /** Drawn beside the link to Privacy. */
  link?: ReactNode;
  children: ReactNode;
}

/** The page around each step that comes before the plan. */
export function EntryPage({ link, children, ...message }: Props) {
  const { t } = useTranslation('privacy');
  return (
    <StackPage back={false}>
      <EmptyState heading={1} {...message}>
        <View style={formLayout.wide}>{children}</View>
      </EmptyState>
      <View style={formLayout.links}>
        <Button label={t('title')} variant="bare" compact onPress={() => router.push('/privacidad')} />
        {link}
      </View>
    </StackPage>
  );
}
