import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fileOf } from '@miplan/domain/pendingWrites';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { savedOrTold } from '@/hooks/actions';
import { useLocalCopy } from '@/hooks/useLocalCopy';
import { dropMealPhoto, useRefusedWrites, useStuckMealPhotos } from '@/hooks/useOutbox';
import { errorText } from '@/i18n/errorText';
import { discardWrite } from '@/services/submit';
import { space } from '@/theme';
import { describeWrite, typedIn } from './describeWrite';
import { UploadLine } from './UploadLine';

interface Props {
  what: string;
  typed?: string | null;
  path: string | null;
  onDismiss: () => Promise<void>;
  children: ReactNode;
}

function NotSent({ what, typed, path, onDismiss, children }: Props) {
  const { t } = useTranslation('delivery');
  const picture = useLocalCopy(path);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {path && <Picture source={picture} label={null} size={52} fallbackIcon="document-outline" />}
        <View style={styles.words}>
          <Text variant="chip">{what}</Text>
          {!!typed && <Text selectable>{typed}</Text>}
        </View>
        <IconButton
          icon="trash-outline"
          label={t('dismiss', { what })}
          variant="bare"
          onPress={() => savedOrTold(onDismiss())}
        />
      </View>
      {children}
    </Card>
  );
}

/** What the server did not take, with what the patient had written or photographed, until they dismiss it. */
export function NotSentList() {
  const { t } = useTranslation('delivery');
  const refused = useRefusedWrites();
  const photos = useStuckMealPhotos();
  return (
    <>
      {refused.map(({ write, refusal }) => (
        <NotSent
          key={write.body.clientId}
          what={describeWrite(write)}
          typed={typedIn(write)}
          path={fileOf(write)}
          onDismiss={() => discardWrite(write)}
        >
          <Banner icon="alert-circle-outline" tint="error" text={t('refused')} detail={errorText(refusal ?? '')} />
        </NotSent>
      ))}
      {photos.map(({ path }) => (
        <NotSent key={path} what={t('mealPhoto')} path={path} onDismiss={() => dropMealPhoto(path)}>
          <UploadLine path={path} />
        </NotSent>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
