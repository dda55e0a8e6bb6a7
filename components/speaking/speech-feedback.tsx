import { useTranslation } from 'react-i18next';

import { MarkedText } from './marked-text';
import { SpeechSummary } from './speech-summary';
import { SpeechTip } from './speech-tip';
import { FIRST_PAGE_SIZE, SyllableDetails } from './syllable-details';

import { ListenButton } from '@/components/audio/listen-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useAudioToggle } from '@/hooks/use-audio-toggle';
import type { Schemas } from '@/services/api/client';
import { listProblems } from '@/utils/speech-problems';

/** With more syllables the table would push the tip off the first screen. */
const MAX_SYLLABLES_ABOVE_TIP = 5;

interface SpeechFeedbackProps {
  result: Schemas['SpeechResult'];
  /** The recording's signed path or local URI. */
  audioUri?: string;
  /** Audio of the correct pronunciation. Without it the device voice speaks the text. */
  modelUrl?: string;
  words?: Schemas['AnnotatedWord'][];
}

/** The learner's full result: score, pitch chart, table, a tip and both recordings. */
export function SpeechFeedback({ result, audioUri, modelUrl, words }: SpeechFeedbackProps) {
  const { t } = useTranslation('speaking');
  const recording = useAudioToggle({ url: audioUri });
  const [worstProblem] = listProblems(result.syllables);
  const isShort = result.syllables.length <= MAX_SYLLABLES_ABOVE_TIP;

  const advice = (
    <>
      {worstProblem && <SpeechTip problem={worstProblem} />}
      <ButtonRow>
        <ListenButton label={t('model')} url={modelUrl} text={result.text} />
        {!!audioUri && (
          <Button
            variant="secondary"
            size="small"
            icon={recording.isPlaying ? 'stop' : 'play'}
            label={t('myVoice')}
            onPress={recording.toggle}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <>
      <SpeechSummary result={result} />
      {!isShort && advice}
      {result.syllables.length > FIRST_PAGE_SIZE && (
        <Card tone="panel">
          <MarkedText result={result} words={words} size={22} />
        </Card>
      )}
      <SyllableDetails result={result} audioUri={audioUri} voiceLabel={t('chart.voice')} />
      {isShort && advice}
    </>
  );
}
