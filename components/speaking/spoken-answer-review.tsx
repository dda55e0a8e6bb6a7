import { SpeechReview } from './speech-review';

import type { AnswerReviewProps } from '@/components/exercises/types';
import { WritingReview } from '@/components/writing/writing-review';

/** A speaking or free answer: the pronunciation if it was recorded, then the marks for its content. */
export function SpokenAnswerReview(props: AnswerReviewProps) {
  const { audioUrl, feedback } = props.answer;
  return (
    <>
      <SpeechReview {...props} />
      {(!audioUrl || feedback?.sentences) && <WritingReview {...props} />}
    </>
  );
}
