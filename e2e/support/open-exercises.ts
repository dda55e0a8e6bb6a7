import { getData, type Schemas, type TestUser } from './api';
import { API_URL } from './environment';
import { expect } from './fixtures';

export const COMPOSITION: Schemas['ExerciseContent'] = {
  type: 'composition',
  skill: 'write',
  prompt: 'Describe your last weekend.',
};

export const FREE: Schemas['ExerciseContent'] = {
  type: 'free',
  skill: 'write',
  prompt: 'What do you like to drink, and why?',
};

export const DIALOGUE: Schemas['ExerciseContent'] = {
  type: 'dialogue',
  skill: 'speak',
  prompt: '',
  scenario: 'A tea house in Chengdu, on a quiet afternoon.',
  dialogue: {
    studentRole: 'A guest',
    partnerRole: 'The waiter',
    goal: 'Order a drink and ask the price.',
    openingLine: '欢迎光临！您想喝点儿什么？',
  },
};

/** Three sentences; the sample provider corrects the first and the last. */
export const COMPOSITION_TEXT =
  '我去了公园星期六。天气很好，公园里的人也很多，我和朋友一起跑步、聊天。回家的路上，我在书店买了一个书。';

/** Makes the sample provider fail for `text` with a unique suffix, until `endOutage` is called. */
export async function startOutage(text: string) {
  const suffix = String(Math.random()).slice(2, 10);
  const url = `${API_URL}/dev/provider/outages/${suffix}`;
  await fetch(url, { method: 'PUT' });
  return { failingText: text + suffix, endOutage: () => fetch(url, { method: 'DELETE' }) };
}

export async function waitForState(user: TestUser, id: string, state: Schemas['SubmissionState']) {
  const getState = async () =>
    (await getData(user.api.GET('/submissions/{id}', { params: { path: { id } } }))).submission
      .state;
  await expect.poll(getState, { timeout: 30_000 }).toBe(state);
}
