import { useEffect, useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { charCount } from '@miplan/domain/fields';
import { announceShown } from '@/device/announce';
import { corner, faces, space, themedStyles, useTheme } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const COUNT_FROM_SHARE = 0.8;

interface Props extends Omit<TextInputProps, 'maxLength' | 'secureTextEntry'> {
  label: string;
  /** Leaves the label to screen readers, for a search box or a composer. */
  hideLabel?: boolean;
  value: string;
  error?: string | null;
  hint?: string;
  /** Counted once the text is near it. Text is never cut: the form refuses to save. */
  limit?: number;
  password?: boolean;
  icon?: Glyph;
  /** A unit, such as kg. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function InputField({
  label,
  hideLabel,
  error,
  hint,
  limit,
  password,
  icon,
  suffix,
  style,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  const length = charCount(input.value);
  const excess = length - (limit ?? Infinity);
  const fault = error || (excess > 0 ? t('field.over', { count: excess }) : undefined);
  const note = fault ?? hint;

  useEffect(() => {
    if (error) announceShown(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!fault && styles.faulty]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!fault}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.olive}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {!!suffix && (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'field.hidePassword' : 'field.showPassword')}
            variant="bare"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {!!note && (
        <View key={fault ? 'fault' : 'hint'} id={noteId} role={fault ? 'alert' : undefined} style={styles.note}>
          {!!fault && <Icon name="alert-circle" size={18} tone="red" />}
          <Text variant="caption" tone={fault ? 'red' : 'muted'} style={styles.noteText}>
            {note}
          </Text>
        </View>
      )}
      {limit !== undefined && length >= limit * COUNT_FROM_SHARE && (
        <Text variant="caption" tone="muted" tabular style={styles.count}>
          {t('field.length', { length, limit })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.spruce, boxShadow: `0 0 0 1px ${colors.spruce}` },
  faulty: { borderColor: colors.red },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    fontFamily: faces.regular,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md },
  note: { flexDirection: 'row', gap: space.xs },
  noteText: { flex: 1, minWidth: 0 },
  count: { textAlign: 'right' },
}));
