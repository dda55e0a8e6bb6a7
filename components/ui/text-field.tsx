import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  radius,
  spacing,
} from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDisplay } from '@/hooks/use-display';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import { countCodePoints, splitScriptRuns } from '@/utils/text';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** `maxLength` is omitted: it cuts pasted text and breaks a pinyin keyboard's composition. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hidesLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter: always in a multiline field, otherwise near the limit. */
  maxCharacters?: number;
  minCharacters?: number;
  /** Uses the larger size for text that the user writes in Chinese. */
  isChinese?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.8;

export function TextField({
  label,
  hidesLabel,
  error,
  hint,
  maxCharacters,
  minCharacters = 0,
  isChinese,
  icon,
  trailing,
  containerStyle,
  style,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const display = useDisplay();
  const { colors, scheme, isRtl } = useTheme();
  const { formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);

  const text = inputProps.value ?? '';
  const length = countCodePoints(text);
  const isTooLong = maxCharacters !== undefined && length > maxCharacters;
  const showsCounter =
    maxCharacters !== undefined &&
    (inputProps.multiline || length >= maxCharacters * COUNTER_THRESHOLD);
  const minimumHint =
    length < minCharacters ? t('field.minimumLength', { limit: minCharacters }) : undefined;
  const note = error ?? hint ?? minimumHint;
  const hasChinese = splitScriptRuns(text).some((run) => run.isChinese);
  const focusColor = scheme === 'dark' ? colors.primary : colors.controlEdge;
  const idleBorderColor = isFocused ? focusColor : colors.outline;

  return (
    <View style={[styles.field, containerStyle]}>
      {!hidesLabel && (
        <Text variant="captionStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: isFocused ? colors.surface : colors.panel,
            borderColor: error || isTooLong ? colors.danger : idleBorderColor,
          },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textSecondary" />
          </View>
        )}
        <display.TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            (isChinese || hasChinese) && styles.chineseFont,
            isChinese && styles.chineseSize,
            // Typed text takes the direction of its script; the placeholder that of the interface.
            isRtl && text === '' && styles.rightToLeft,
            style,
          ]}
        />
        {secureTextEntry && (
          <FieldButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {(!!note || showsCounter) && (
        <View style={styles.footer}>
          {!!error && <Icon name="alert-circle" size={17} color="danger" />}
          <Text
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </Text>
          {showsCounter && (
            <Text
              variant={isTooLong ? 'captionStrong' : 'caption'}
              color={isTooLong ? 'danger' : 'textSecondary'}
            >
              {t('field.characterCount', {
                length: formatNumber(length),
                limit: formatNumber(maxCharacters),
              })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

interface FieldButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A borderless icon button for the `trailing` slot of a field. */
export function FieldButton({ icon, label, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: OUTLINE_WIDTH,
  },
  icon: { paddingStart: spacing.md, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  rightToLeft: { writingDirection: 'rtl' },
  chineseFont: { fontFamily: fonts.chinese },
  chineseSize: { fontSize: 19 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  footer: { flexDirection: 'row', gap: spacing.xs },
  note: { flex: 1 },
});
