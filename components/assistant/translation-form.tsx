import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { MAX_ASSISTANT_TEXT_LENGTH } from '@/constants/assistant';
import { useIsShort } from '@/hooks/use-is-short';
import { useIsOnline } from '@/hooks/use-sync';
import { useTranslateText } from '@/hooks/use-translations';
import { countCodePoints } from '@/utils/text';

import { RequestStatus } from './request-status';
import { TranslationCard } from './translation-card';

interface TranslationFormProps extends PropsWithChildren {
  header: ReactNode;
  label: string;
  placeholder?: string;
  text: string;
  onChangeText: (text: string) => void;
  fromPhoto?: boolean;
  /** Shown in place of the result until there is one. */
  idleContent?: ReactNode;
}

/** A screen with `children`, an editable text, its translation and the Translate button. */
export function TranslationForm({ text, fromPhoto, children, ...props }: TranslationFormProps) {
  const { t } = useTranslation('assistant');
  const isShort = useIsShort();
  const isOnline = useIsOnline();
  const translation = useTranslateText();
  const scrollView = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_ASSISTANT_TEXT_LENGTH;
  // A translation of an earlier text would pass for that of the one in the field.
  const result = translation.variables?.text === text.trim() ? translation.data : undefined;

  function translateText() {
    Keyboard.dismiss();
    translation.mutate({ text: text.trim(), fromPhoto });
  }

  return (
    <Screen
      header={props.header}
      scrollRef={scrollView}
      footer={
        <>
          <RequestStatus error={translation.error} />
          <Button
            label={t('translate.action')}
            loading={translation.isPending}
            disabled={!isOnline || length === 0 || isTooLong}
            onPress={translateText}
          />
        </>
      }
    >
      {children}
      <TextField
        label={props.label}
        placeholder={props.placeholder}
        value={text}
        onChangeText={props.onChangeText}
        multiline
        style={{ minHeight: isShort ? 72 : 136, maxHeight: 240 }}
        maxCharacters={MAX_ASSISTANT_TEXT_LENGTH}
        error={isTooLong ? t('translate.tooLong') : undefined}
      />
      {result ? (
        <View
          onLayout={(event) =>
            scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y, animated })
          }
        >
          <TranslationCard translation={result} />
        </View>
      ) : (
        props.idleContent
      )}
    </Screen>
  );
}
