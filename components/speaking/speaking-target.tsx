import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ListenButton } from '@/components/audio/listen-button';
import { AnnotatedText, type AnnotatedTextProps } from '@/components/chinese/annotated-text';
import { ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { inferSpeakingMode } from '@/utils/speaking-text';

const PANEL_HEIGHT_RATIO = 0.2;
const TEXT_SIZES = { char: 72, word: 48, sentence: 34, passage: 24 };

interface SpeakingTargetProps extends Pick<
  AnnotatedTextProps,
  'text' | 'words' | 'showPinyin' | 'allowLookup'
> {
  modelUrl?: string;
  canListen?: boolean;
}

/** The text to say, with buttons to hear it first. */
export function SpeakingTarget({ modelUrl, canListen = true, ...textProps }: SpeakingTargetProps) {
  const { t } = useTranslation(['audio', 'speaking']);
  const minHeight = useWindowDimensions().height * PANEL_HEIGHT_RATIO;
  const { text } = textProps;
  const mode = inferSpeakingMode(text);
  const isPassage = mode === 'passage';
  const listenButtons = canListen && (
    <ButtonRow>
      <ListenButton label={t('listen')} url={modelUrl} text={text} />
      <ListenButton label={t('slow')} url={modelUrl} text={text} slow />
    </ButtonRow>
  );
  return (
    <>
      {isPassage && listenButtons}
      <Card tone="panel" style={!isPassage && [styles.roomy, { minHeight }]}>
        <AnnotatedText
          {...textProps}
          size={TEXT_SIZES[mode]}
          align={isPassage ? 'start' : 'center'}
        />
      </Card>
      {!isPassage && listenButtons}
      {!isPassage && canListen && (
        <Notice pose="listen" message={t('speaking:guidance.readAloud')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roomy: { justifyContent: 'center', paddingVertical: spacing.xl },
});
