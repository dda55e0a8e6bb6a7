import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MicrophoneNeeded } from './microphone-needed';
import { HoldRecordButton, TapRecordButton, type HoldOutcome } from './record-button';
import { METER_HEIGHT, RecordingMeter } from './recording-meter';
import { VoiceBubble } from './voice-bubble';

import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MAX_RECORDING_MS } from '@/constants/recording';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';
import { useRecorder } from '@/hooks/use-recorder';
import type { Recording } from '@/services/device/types';

const COUNTDOWN_MS = 10_000;

type HoldState = 'none' | 'holding' | 'cancelling';

interface RecordControlProps {
  /** In `hold` mode a short tap also starts a recording, which the next tap ends. */
  mode?: 'tap' | 'hold';
  onRecorded(recording: Recording): void;
  maxDurationMs?: number;
  disabled?: boolean;
  /** Shown above the button until the next recording starts. */
  error?: string;
  /** Shown beside the button while it is idle. */
  sideAction?: ReactNode;
  /** Replaces "Microphone needed" when the permission is denied. */
  deniedContent?: ReactNode;
}

/** The record button with its meter, hints, permission request and recovery from interruptions. */
export function RecordControl(props: RecordControlProps) {
  const { mode = 'tap', maxDurationMs = MAX_RECORDING_MS, onRecorded, disabled } = props;
  const { t } = useTranslation('audio');
  const recorder = useRecorder({ onRecorded, maxDurationMs });
  const [holdState, setHoldState] = useState<HoldState>('none');
  const isShort = useIsShort();
  const { state } = recorder;
  const isRecording = state.status === 'recording';

  if (recorder.permission.status === 'denied') return props.deniedContent ?? <MicrophoneNeeded />;
  if (state.status === 'interrupted') {
    return (
      <View style={styles.interruption}>
        <Text role="alert" variant="rowTitle" color="warning">
          {t('record.interrupted')}
        </Text>
        <VoiceBubble uri={state.recording.uri} durationMs={state.recording.durationMs} />
        <ButtonRow>
          <Button variant="secondary" label={t('record.again')} onPress={recorder.start} />
          <Button label={t('record.keep')} onPress={recorder.keepInterrupted} />
        </ButtonRow>
      </View>
    );
  }

  function handleHoldStart() {
    if (isRecording) return void recorder.stop();
    setHoldState('holding');
    void recorder.start();
  }

  function handleCancelRangeChange(isInCancelRange: boolean) {
    if (holdState !== 'none') setHoldState(isInCancelRange ? 'cancelling' : 'holding');
  }

  function handleHoldEnd(outcome: HoldOutcome) {
    setHoldState('none');
    if (outcome === 'released') void recorder.stop();
    if (outcome === 'cancelled') void recorder.cancel();
  }

  function getHint() {
    if (!isRecording) return t(mode === 'hold' ? 'record.hold' : 'record.tapToStart');
    if (holdState === 'cancelling') return t('record.releaseToCancel');
    const remainingMs = maxDurationMs - state.durationMs;
    if (remainingMs <= COUNTDOWN_MS) {
      return t('record.secondsLeft', { seconds: Math.ceil(remainingMs / 1000) });
    }
    return t(holdState === 'holding' ? 'record.releaseToSend' : 'record.tapToStop');
  }

  const isHandsFree = isRecording && holdState === 'none';
  const error = !isRecording && (state.problem ? t(`record.${state.problem}`) : props.error);
  const idleLabel = t(mode === 'hold' ? 'record.hold' : 'record.start');
  const activeIcon = holdState === 'cancelling' ? 'trash' : 'mic';
  const buttonProps = {
    label: isRecording ? t('record.stop') : idleLabel,
    icon: isHandsFree ? 'stop' : activeIcon,
    level: isRecording ? (state.levels.at(-1) ?? 0) : 0,
    disabled: disabled && !isRecording,
    size: isShort ? 64 : 84,
    isRecording,
    onPress: () => void (isRecording ? recorder.stop() : recorder.start()),
  } as const;

  return (
    <View style={styles.control}>
      <View style={[styles.status, !isShort && styles.reserved]}>
        {isRecording && <RecordingMeter durationMs={state.durationMs} levels={state.levels} />}
        {!!error && (
          <Text role="alert" variant="bodyStrong" color="danger" align="center">
            {error}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <View style={styles.side}>
          {isHandsFree && (
            <IconButton icon="trash-outline" label={t('record.cancel')} onPress={recorder.cancel} />
          )}
          {!isRecording && props.sideAction}
        </View>
        {mode === 'tap' ? (
          <TapRecordButton {...buttonProps} />
        ) : (
          <HoldRecordButton
            {...buttonProps}
            onHoldStart={handleHoldStart}
            onCancelRangeChange={handleCancelRangeChange}
            onHoldEnd={handleHoldEnd}
          />
        )}
        <View style={styles.side} />
      </View>
      <Text
        variant="caption"
        color={holdState === 'cancelling' ? 'danger' : 'textSecondary'}
        align="center"
      >
        {getHint()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.xs },
  status: { justifyContent: 'flex-end' },
  reserved: { minHeight: METER_HEIGHT },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  side: { width: MIN_TOUCH_SIZE },
  interruption: { gap: spacing.sm },
});
