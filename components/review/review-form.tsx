import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import { useIsShort } from '@/hooks/use-is-short';
import { MAX_COMMENT_LENGTH, useReviewForm } from '@/hooks/use-review';
import type { Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';
import { countCodePoints } from '@/utils/text';

import { SavedCommentsButton } from './saved-comments-button';
import { ScoreStepper } from './score-stepper';
import { VoiceCommentButton } from './voice-comment-button';

/** The stepper moves below its labels when it would leave them less than this. */
const MIN_LABEL_WIDTH = 88;

interface ReviewFormProps {
  submission: Schemas['Submission'];
  studentName: string;
  hasNext: boolean;
  /** Called once the review is stored on the device. */
  onReturned: () => void;
}

export function ReviewForm({ submission, studentName, hasNext, onReturned }: ReviewFormProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const form = useReviewForm(submission, studentName);
  const fontScale = useFontScale();
  const isShort = useIsShort();
  const [isSaving, setIsSaving] = useState(false);
  const { totalScore } = submission;
  const isScoreInvalid = form.score === undefined && form.scoreText !== '';
  const isCommentTooLong = countCodePoints(form.comment) > MAX_COMMENT_LENGTH;

  function getScoreNote() {
    if (isScoreInvalid) return t('review.invalidScore');
    if (totalScore === undefined) return t('review.noTotal');
    return t('review.automaticTotal', { score: totalScore });
  }

  function getButtonLabel() {
    if (hasNext) return t('review.returnAndNext');
    return t(submission.state === 'returned' ? 'review.update' : 'review.return');
  }

  async function returnSubmission() {
    setIsSaving(true);
    await form.queueReview().then(onReturned, showErrorToast);
    setIsSaving(false);
  }

  return (
    <>
      <View style={styles.scoreRow}>
        <View style={[styles.scoreLabels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text variant="rowTitle">{t('review.finalScore')}</Text>
          <Text
            variant="caption"
            color={isScoreInvalid ? 'danger' : 'textSecondary'}
            role={isScoreInvalid ? 'alert' : undefined}
          >
            {getScoreNote()}
          </Text>
        </View>
        <ScoreStepper value={form.scoreText} onChange={form.setScoreText} />
      </View>
      <TextField
        label={t('review.comment')}
        hidesLabel
        placeholder={t('review.commentPlaceholder')}
        multiline
        value={form.comment}
        onChangeText={form.setComment}
        maxCharacters={isCommentTooLong ? MAX_COMMENT_LENGTH : undefined}
        error={isCommentTooLong ? t('common:fieldErrors.too_long') : undefined}
        style={[styles.comment, isShort && styles.shortComment]}
        trailing={
          <>
            <SavedCommentsButton comment={form.comment} onChange={form.setComment} />
            <VoiceCommentButton voiceComment={form.voiceComment} onChange={form.setVoiceComment} />
          </>
        }
      />
      <Button
        label={getButtonLabel()}
        disabled={form.score === undefined || isCommentTooLong}
        loading={isSaving}
        onPress={returnSubmission}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  scoreLabels: { flexGrow: 1, flexShrink: 1 },
  comment: { minHeight: 64, maxHeight: 110 },
  shortComment: { minHeight: 44 },
});
