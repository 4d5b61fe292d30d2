import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { charCount, tidyText } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { NoCameraDialog } from '@/components/photos/NoCameraDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { InputField } from '@/components/ui/InputField';
import { Picture } from '@/components/ui/Picture';
import { RowText } from '@/components/ui/RowText';
import { savedOrTold } from '@/hooks/actions';
import { useLocalValue } from '@/hooks/useLocalValue';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { sendDraft } from '@/services/sendMessage';
import { chatDraft } from '@/stores/chatDraft';
import { space } from '@/theme';

export function Composer() {
  const { t } = useTranslation('chat');
  const draft = useLocalValue(chatDraft);
  const [photo, setPhoto] = useState<string | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const isSending = useRef(false);
  const picker = usePhotoPicker((uri) => {
    setPhoto(uri);
    setChoosing(false);
  });
  const length = charCount(tidyText(draft));
  const canSend = length <= LIMITS.messageChars && (length > 0 || photo !== null);

  async function send() {
    if (isSending.current) return;
    isSending.current = true;
    if (await savedOrTold(sendDraft(photo))) setPhoto(null);
    isSending.current = false;
  }

  return (
    <>
      {photo && (
        <View style={styles.line}>
          <Picture source={photo} label={null} size={52} fallbackIcon="image-outline" />
          <RowText label={t('attached')} />
          <IconButton icon="close" label={t('detach')} variant="soft" onPress={() => setPhoto(null)} />
        </View>
      )}
      {isChoosing && (
        <View style={styles.line}>
          <Button
            label={t('camera')}
            icon="camera-outline"
            variant="soft"
            compact
            onPress={picker.fromCamera}
            style={styles.fill}
          />
          <Button
            label={t('gallery')}
            icon="images-outline"
            variant="soft"
            compact
            onPress={picker.fromGallery}
            style={styles.fill}
          />
        </View>
      )}
      <View style={[styles.line, styles.atBottom]}>
        <IconButton
          icon={isChoosing ? 'chevron-down' : 'camera-outline'}
          label={t('attach')}
          aria-expanded={isChoosing}
          onPress={() => setChoosing(!isChoosing)}
          style={styles.beside}
        />
        <View style={styles.fill}>
          <InputField
            label={t('field')}
            hideLabel
            placeholder={t('field')}
            multiline
            value={draft}
            limit={LIMITS.messageChars}
            onChangeText={chatDraft.set}
            style={styles.field}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('send')}
          variant="filled"
          disabled={!canSend}
          onPress={send}
          style={styles.beside}
        />
      </View>
      <NoCameraDialog picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  atBottom: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  beside: { marginBottom: 3 },
  field: { minHeight: 48, maxHeight: 132, paddingVertical: 13, lineHeight: 22 },
});
