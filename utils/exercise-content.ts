import { z } from 'zod';

export const EXERCISE_TYPES = [
  'choice',
  'truefalse',
  'match',
  'order',
  'speaking',
  'free',
  'composition',
  'dialogue',
] as const;
export const SKILLS = ['listen', 'speak', 'read', 'write'] as const;
export const SPEAKING_MODES = ['char', 'word', 'sentence', 'passage', 'free'] as const;

/**
 * The shape of an exercise while it is edited, when any text may still be empty. Parsing a stored
 * exercise with it drops the fields that the server adds.
 */
export const exerciseDraftSchema = z.object({
  type: z.enum(EXERCISE_TYPES),
  skill: z.enum(SKILLS),
  prompt: z.string(),
  promptKey: z.string().optional(),
  referenceText: z.string().optional(),
  audioText: z.string().optional(),
  promptAudioId: z.string().optional(),
  promptAudioUrl: z.string().optional(),
  options: z.array(z.string()).optional(),
  answer: z
    .object({
      value: z.boolean().optional(),
      optionIndex: z.number().optional(),
      orders: z.array(z.array(z.string())).optional(),
    })
    .optional(),
  pairs: z
    .array(
      z.object({
        left: z.string(),
        leftImageId: z.string().optional(),
        leftImageUrl: z.string().optional(),
        leftPicture: z.string().optional(),
        right: z.string(),
      }),
    )
    .optional(),
  speakingMode: z.enum(SPEAKING_MODES).optional(),
  scenario: z.string().optional(),
  dialogue: z
    .object({
      studentRole: z.string(),
      partnerRole: z.string(),
      goal: z.string(),
      openingLine: z.string(),
      picture: z.string().optional(),
    })
    .optional(),
  explanation: z.string().optional(),
  hidePinyin: z.boolean().optional(),
  disableLookup: z.boolean().optional(),
  readings: z
    .array(z.object({ text: z.string(), index: z.number(), pinyin: z.string() }))
    .optional(),
});

type ExerciseDraft = z.infer<typeof exerciseDraftSchema>;

/** Returns the text that best identifies an exercise in a list; empty for one with only pictures or audio. */
export function getExerciseHeadline(content: ExerciseDraft): string {
  const pairTexts = content.pairs?.map((pair) => pair.left || pair.right).join(' · ');
  const sentence = content.answer?.orders?.[0]?.join(' ');
  return (
    pairTexts ||
    sentence ||
    content.referenceText ||
    content.audioText ||
    content.scenario ||
    content.prompt
  );
}
