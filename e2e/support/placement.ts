import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

import { createUser, getData, type Schemas, type TestUser } from './api';
import { DATABASE_URL } from './environment';

export interface PlacementItem {
  id: string;
  content: Schemas['ExerciseContent'];
}

/** Reads the database, because the API never gives out a placement's answer keys. */
export async function loadPlacementItems(student: TestUser): Promise<PlacementItem[]> {
  const url = new URL(DATABASE_URL);
  url.username ||= userInfo().username;
  const client = new Client({ connectionString: url.href });
  await client.connect();
  try {
    const { rows } = await client.query<PlacementItem>(
      `SELECT exercises.id, content FROM exercises JOIN placement_attempts USING (submission_id)
       WHERE student_id = $1 ORDER BY position`,
      [student.profile.id],
    );
    return rows;
  } finally {
    await client.end();
  }
}

/** Returns the correct response to an objective item, and skips any other for lack of a microphone. */
export function buildCorrectResponse({ content }: PlacementItem): Schemas['AnswerResponse'] {
  const { type, answer, pairs = [] } = content;
  if (type === 'choice') return { optionIndex: answer?.optionIndex };
  if (type === 'order') return { words: answer?.orders?.[0] };
  if (type === 'match') return { matches: pairs.map(({ right }) => right) };
  return { skipped: type === 'speaking' ? 'no_microphone' : 'unknown' };
}

/** Creates a student whose placement has its first `answeredCount` items answered. */
export async function createPlacementAttempt(
  answeredCount: number,
  buildResponse = buildCorrectResponse,
) {
  const student = await createUser('student');
  const { submissionId } = await getData(student.api.POST('/ai/placement'));
  for (const item of (await loadPlacementItems(student)).slice(0, answeredCount)) {
    const body = { submissionId, exerciseId: item.id, response: buildResponse(item) };
    await getData(
      student.api.PUT('/answers/{id}', { params: { path: { id: randomUUID() } }, body }),
    );
  }
  const params = { path: { id: submissionId } };
  const submit = () => getData(student.api.POST('/submissions/{id}/submit', { params, body: {} }));
  return { student, submissionId, submit };
}
