import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { buildProfile } from '@/test/render';
import { renderApp } from '@/test/render-app';

const SESSION = { token: 'new-token', profile: buildProfile() };

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));
const fillField = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

async function submitSignUp(routes: MockRoutes, password = 'correct horse') {
  const app = await renderApp({ profile: null, routes });
  await pressButton('Create account');
  await fillField('Your name', ' Mei ');
  await fillField('E-mail', ' mei@example.com ');
  await fillField('Password', password);
  await pressButton('Create account');
  return app;
}

describe('sign-up', () => {
  it('sends the trimmed values with the interface language', async () => {
    const { requests } = await submitSignUp({ 'POST /auth/signup': SESSION });
    await screen.findByLabelText('Me');
    expect(requests[0]?.body).toMatchObject({
      displayName: 'Mei',
      email: 'mei@example.com',
      role: 'student',
      uiLanguage: 'en',
    });
  });

  it('stores the token in the secure store', async () => {
    const { device } = await submitSignUp({ 'POST /auth/signup': SESSION });
    await screen.findByLabelText('Me');
    expect(await device.secureStore.getItem('session.v1')).toContain('new-token');
  });

  it('refuses a password over 72 bytes without calling the server', async () => {
    const { requests } = await submitSignUp({}, '密'.repeat(25));
    expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('keeps what was typed when the address is taken', async () => {
    await submitSignUp({ 'POST /auth/signup': buildErrorReply(409, 'email_taken') });
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('says when the server cannot be reached', async () => {
    await submitSignUp({ 'POST /auth/signup': () => Promise.reject(new TypeError('offline')) });
    expect(await screen.findByText(/Can’t reach Tongzhuo/)).toBeOnTheScreen();
  });
});

it('returns to sign-in, with the address filled in, after a 401', async () => {
  await renderApp({ routes: { 'GET /me': buildErrorReply(401, 'unauthorized') } });
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('student@example.com');
});
