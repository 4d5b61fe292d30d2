import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@miplan/domain/records';
import { UploadLine } from '@/components/delivery/UploadLine';
import { Button } from '@/components/ui/Button';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { savedOrTold } from '@/hooks/actions';
import { useUploadStatus } from '@/hooks/useDelivery';
import { useWriteEntry } from '@/hooks/useOwnWrites';
import { useProfessionalName } from '@/hooks/useSession';
import { errorText } from '@/i18n/errorText';
import { clockTime } from '@/i18n/format';
import { discardWrite } from '@/services/submit';
import { corner, space, themedStyles, type ColorRole } from '@/theme';
import { MessagePhoto } from './MessagePhoto';

const STATES = {
  pending: { icon: 'time-outline', tone: 'muted' },
  sent: { icon: 'checkmark', tone: 'muted' },
  read: { icon: 'checkmark-done', tone: 'spruce' },
  refused: { icon: 'alert-circle', tone: 'red' },
} satisfies Record<string, { icon: Glyph; tone: ColorRole }>;

function stateOf({ seq }: Message, isRead: boolean, isRefused: boolean): keyof typeof STATES {
  if (seq === 0) return isRefused ? 'refused' : 'pending';
  return isRead ? 'read' : 'sent';
}

export function MessageBubble({ message, isRead }: { message: Message; isRead: boolean }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const professional = useProfessionalName();
  const { clientId, senderRole, text, imagePath, sentAt } = message;
  const entry = useWriteEntry(clientId);
  const upload = useUploadStatus(imagePath);
  const isOwn = senderRole === 'patient';
  const state = stateOf(message, isRead, Boolean(entry?.refusal));
  const time = clockTime(sentAt);

  return (
    <View
      role="group"
      aria-label={isOwn ? t('you') : professional}
      style={[styles.bubble, isOwn ? styles.own : styles.theirs, !!imagePath && styles.withPhoto]}
    >
      {!!imagePath && <MessagePhoto path={imagePath} time={time} />}
      {!!text && (
        <Text selectable accessibilityHint={isOwn ? t('you') : professional}>
          {text}
        </Text>
      )}
      <View style={styles.facts}>
        <Text variant="caption" tone="muted" tabular>
          {time}
        </Text>
        {isOwn && (
          <View style={styles.state}>
            <Icon name={STATES[state].icon} size={16} tone={STATES[state].tone} />
            <Text variant="caption" tone={STATES[state].tone}>
              {t(`state.${state}`)}
            </Text>
          </View>
        )}
      </View>
      {state === 'pending' && !!imagePath && <UploadLine path={imagePath} />}
      {!!entry?.refusal && <Text variant="caption">{errorText(entry.refusal)}</Text>}
      {entry && (state === 'refused' || upload.state === 'failed') && (
        <Button
          label={t('discard')}
          spokenLabel={t('discardMessage')}
          variant="outlined"
          compact
          onPress={() => savedOrTold(discardWrite(entry.write))}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.sage, borderBottomRightRadius: space.xs },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.card, borderBottomLeftRadius: space.xs },
  withPhoto: { width: 264, paddingTop: space.md },
  state: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
}));
