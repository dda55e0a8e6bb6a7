import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';
import { homeworkKeys } from '@/services/sync/query-keys';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { renderWithProviders } from '@/test/render';

import { useConnectivity } from './use-connectivity';
import { useLiveUpdates } from './use-live-updates';

function SubmissionState({ loadState }: { loadState: () => string }) {
  useConnectivity();
  useLiveUpdates();
  const { data } = useQuery({ queryKey: homeworkKeys.submission('a'), queryFn: loadState });
  return <Text>{data}</Text>;
}

async function renderMarkingSubmission() {
  const loadState = jest.fn().mockReturnValueOnce('marking').mockReturnValue('marked');
  const { device } = await renderWithProviders(<SubmissionState loadState={loadState} />);
  await screen.findByText('marking');
  return { device, loadState };
}

const emitEvent = (event: object) => act(async () => FakeWebSocket.getLatest().emitEvent(event));

it('refetches the submission that an event names', async () => {
  await renderMarkingSubmission();

  await emitEvent({ type: 'marked', submissionId: 'a' });

  expect(await screen.findByText('marked')).toBeOnTheScreen();
});

it('leaves other submissions alone', async () => {
  const { loadState } = await renderMarkingSubmission();

  await emitEvent({ type: 'marked', submissionId: 'b' });

  expect(loadState).toHaveBeenCalledTimes(1);
});

it('refetches after a reconnect, when events may have been missed', async () => {
  await renderMarkingSubmission();

  await emitEvent({ type: 'ready' });

  expect(await screen.findByText('marked')).toBeOnTheScreen();
});

it('closes the socket while offline', async () => {
  const { device } = await renderMarkingSubmission();

  await act(async () => device.network.setOnline(false));

  expect(FakeWebSocket.getLatest().close).toHaveBeenCalled();
});
