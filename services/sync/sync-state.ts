import { z } from 'zod';

import type { components, paths } from '@/services/api/schema';

type AnswerResponse = components['schemas']['AnswerResponse'];
type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParamsOf<Operation> = Operation extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: undefined };

type BodyOf<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : { body?: undefined };

/** Any write route of the API, with its path parameters and JSON body. */
export type WriteRequest = {
  [Path in keyof paths]: {
    [Method in WriteMethod]: paths[Path][Lowercase<Method>] extends undefined
      ? never
      : { method: Method; path: Path } & ParamsOf<paths[Path][Lowercase<Method>]> &
          BodyOf<paths[Path][Lowercase<Method>]>;
  }[WriteMethod];
}[keyof paths];

const queuedWriteSchema = z.object({
  request: z.object({
    method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
    path: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    body: z.unknown().optional(),
  }),
  /** Identifies the piece of work that the write belongs to, such as a submission. */
  groupId: z.string(),
  /** Names that work to the user if the server refuses it. */
  title: z.string(),
  /** What the user typed, kept for copying if the server refuses it. */
  userTexts: z.array(z.string()).optional(),
  /** A file store key. The recording is sent as the multipart body and then deleted. */
  audioFileKey: z.string().optional(),
  /** If the reply has another `id`, that id replaces this one in every later write. */
  proposedId: z.string().optional(),
  /** The key of the query whose data the reply replaces. */
  replyKey: z.array(z.unknown()).readonly().optional(),
  /** Keys of the queries that are stale once the server has replied. */
  invalidates: z.array(z.array(z.unknown()).readonly()).optional(),
});

const serverErrorSchema = z.object({ status: z.number(), code: z.string(), message: z.string() });

const refusalSchema = z.object({
  groupId: z.string(),
  title: z.string(),
  error: serverErrorSchema,
  userTexts: z.array(z.string()),
});

export const answerResponseSchema = z.custom<AnswerResponse>(
  (value) => typeof value === 'object' && value !== null,
);

const localAnswerSchema = z.object({
  response: answerResponseSchema,
  /** The app's own score, or null if only the server can score the answer. */
  score: z.number().nullable(),
});

const attemptSchema = z.object({
  /** The submission id that this device knows. `aliases` may map it to the server's. */
  id: z.string(),
  assignmentId: z.string().optional(),
  /** By exercise id. */
  answers: z.record(z.string(), localAnswerSchema),
  updatedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().optional(),
});

export const syncStateSchema = z.object({
  version: z.literal(1),
  writes: z.array(queuedWriteSchema),
  refusals: z.array(refusalSchema),
  /** Maps ids proposed by this device to the ids that the server already had. */
  aliases: z.record(z.string(), z.string()),
  attempts: z.array(attemptSchema),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type ServerError = z.infer<typeof serverErrorSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type LocalAnswer = z.infer<typeof localAnswerSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  version: 1,
  writes: [],
  refusals: [],
  aliases: {},
  attempts: [],
};
