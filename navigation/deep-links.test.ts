import { getLinkAction } from './deep-links';

it('opens a screen with the parameters in its link', () => {
  expect(getLinkAction('tongzhuo://join/K7MP4X', 'student')).toMatchObject({
    payload: { name: 'JoinClass', params: { code: 'K7MP4X' } },
  });
});

it.each([
  ['a screen of the other role', 'tongzhuo://join/K7MP4X'],
  ['an unknown path', 'tongzhuo://nowhere'],
  ['invalid percent-encoding', 'tongzhuo://%E0%A4%A'],
  ['the development launcher’s link', 'exp+tongzhuo://expo-development-client/?url=x'],
])('ignores %s', (_, url) => {
  expect(getLinkAction(url, 'teacher')).toBeUndefined();
});
