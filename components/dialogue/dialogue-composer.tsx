import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatComposer, CONTROL_SIZE } from '@/components/chat/chat-composer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { MAX_STUDENT_TURNS, MAX_TURN_LENGTH, type Dialogue } from '@/hooks/use-dialogue';
import { useIsOnline } from '@/hooks/use-sync';

import { SpokenTurnRecorder } from './spoken-turn-recorder';

interface DialogueComposerProps {
  dialogue: Dialogue;
  isSpeaking: boolean;
  onChangeSpeaking: (isSpeaking: boolean) => void;
}

export function DialogueComposer({
  dialogue,
  isSpeaking,
  onChangeSpeaking,
}: DialogueComposerProps) {
  const { t } = useTranslation(['marking', 'speaking']);
  const isOnline = useIsOnline();
  const { studentTurnCount, isAwaitingReply, hint } = dialogue;
  const canTakeTurn = isOnline && !isAwaitingReply;
  const turnNumber = isAwaitingReply ? studentTurnCount : studentTurnCount + 1;

  return (
    <>
      <View style={styles.toolbar}>
        <Text variant="captionStrong" color="textSecondary" style={styles.turnCount}>
          {t('dialogue.turnCount', { number: turnNumber, total: MAX_STUDENT_TURNS })}
        </Text>
        <View style={styles.buttons}>
          <Button
            label={t('dialogue.hint')}
            icon="bulb-outline"
            variant="secondary"
            size="small"
            loading={hint.isPending}
            disabled={!canTakeTurn || hint.isSuccess}
            onPress={dialogue.requestHint}
          />
          <Button
            label={t('dialogue.end')}
            variant="secondary"
            size="small"
            disabled={studentTurnCount === 0}
            onPress={dialogue.end}
          />
        </View>
      </View>
      {isSpeaking ? (
        <SpokenTurnRecorder
          disabled={!canTakeTurn}
          onTurn={dialogue.sendTurn}
          onSwitchToTyping={() => onChangeSpeaking(false)}
        />
      ) : (
        <ChatComposer
          label={t('dialogue.label')}
          placeholder={t('dialogue.placeholder')}
          value={dialogue.input}
          onChangeText={dialogue.setInput}
          maxCharacters={MAX_TURN_LENGTH}
          isSendDisabled={!canTakeTurn}
          onSend={(text) => dialogue.sendTurn({ text })}
          action={
            dialogue.input === '' && (
              <IconButton
                icon="mic"
                label={t('speaking:speakTurn')}
                variant="primary"
                size={CONTROL_SIZE}
                onPress={() => onChangeSpeaking(true)}
              />
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  turnCount: { flexGrow: 1, flexBasis: 64 },
});
