import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import { TEST_EMAILS, TEST_PASSWORD } from '@/dev/test-logins';
import type { components, paths } from '@/services/api/schema';

import { API_URL } from './environment';

export type Schemas = components['schemas'];

export interface TestUser extends Readonly<Schemas['Session']> {
  email: string;
  password: string;
  /** Calls the real server as this user. */
  api: Client<paths>;
}

export const anonymousApi = createClient<paths>({ baseUrl: API_URL });

/** Resolves to the body of a successful reply and throws on any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new Error(`${response.url}: ${response.status} ${JSON.stringify(error)}`);
  return data as Data;
}

function buildUser(session: Schemas['Session'], password: string): TestUser {
  const headers = { Authorization: `Bearer ${session.token}` };
  const api = createClient<paths>({ baseUrl: API_URL, headers });
  return { ...session, email: session.profile.email, password, api };
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(
  role: Schemas['Role'],
  overrides: Partial<Schemas['SignUpRequest']> = {},
): Promise<TestUser> {
  const body: Schemas['SignUpRequest'] = {
    email: createEmail(),
    password: 'correct horse battery',
    displayName: role === 'teacher' ? 'Test Teacher' : 'Test Student',
    uiLanguage: 'en',
    role,
    ...overrides,
  };
  return buildUser(await getData(anonymousApi.POST('/auth/signup', { body })), body.password);
}

export async function logIn(email: string, password: string): Promise<TestUser> {
  const body = { email, password };
  return buildUser(await getData(anonymousApi.POST('/auth/login', { body })), password);
}

const seedUsers: Partial<Record<keyof typeof TEST_EMAILS, Promise<TestUser>>> = {};

/** Returns a seeded account. Every test shares it, so a test that changes data creates a user. */
export function getSeedUser(name: keyof typeof TEST_EMAILS): Promise<TestUser> {
  return (seedUsers[name] ??= logIn(TEST_EMAILS[name], TEST_PASSWORD));
}

export async function createClass(
  teacher: TestUser,
  students: TestUser[] = [],
  name = 'Chinese 2B',
) {
  const created = await getData(teacher.api.POST('/classes', { body: { name } }));
  for (const student of students) {
    await getData(student.api.POST('/classes/join', { body: { code: created.joinCode ?? '' } }));
  }
  return created;
}

interface AssignmentOptions {
  classId: string;
  exercises: Schemas['ExerciseContent'][];
  title?: string;
  dueAt?: Date;
}

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

export async function publishAssignment(
  teacher: TestUser,
  {
    classId,
    exercises,
    title = 'At the restaurant',
    dueAt = new Date(Date.now() + TWO_DAYS_MS),
  }: AssignmentOptions,
) {
  const created = await Promise.all(
    exercises.map((body) => getData(teacher.api.POST('/exercises', { body }))),
  );
  const body = {
    classId,
    title,
    exerciseIds: created.map(({ id }) => id),
    dueAt: dueAt.toISOString(),
  };
  const { id } = (await getData(teacher.api.POST('/assignments', { body }))).assignment;
  return getData(teacher.api.POST('/assignments/{id}/publish', { params: { path: { id } } }));
}

/** Creates a teacher, a student in their class and a published assignment of `exercises`. */
export async function createHomework(
  exercises: Schemas['ExerciseContent'][],
  options: Pick<AssignmentOptions, 'title' | 'dueAt'> = {},
) {
  const [teacher, student] = await Promise.all([createUser('teacher'), createUser('student')]);
  const { id: classId } = await createClass(teacher, [student]);
  const detail = await publishAssignment(teacher, { classId, exercises, ...options });
  return { teacher, student, classId, assignmentId: detail.assignment.id, detail };
}

/** Answers the assignment's exercises in order, submits, and returns the submission. */
export async function submitAnswers(
  student: TestUser,
  { assignment, exercises }: Schemas['AssignmentDetail'],
  responses: Schemas['AnswerResponse'][],
) {
  const id = randomUUID();
  await getData(student.api.POST('/submissions', { body: { id, assignmentId: assignment.id } }));
  for (const [index, response] of responses.entries()) {
    const body = { submissionId: id, exerciseId: exercises[index]?.id ?? '', response };
    await getData(
      student.api.PUT('/answers/{id}', { params: { path: { id: randomUUID() } }, body }),
    );
  }
  return getData(
    student.api.POST('/submissions/{id}/submit', { params: { path: { id } }, body: {} }),
  );
}
