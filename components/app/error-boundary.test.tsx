import { fireEventAsync, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';
import { renderInApp } from '@/test/render';

import { ErrorBoundary } from './error-boundary';

it('offers a way back after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn<string, []>(() => {
    throw new Error('render failure');
  });
  const Content = () => <Text>{getText()}</Text>;
  await renderInApp(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getText.mockReturnValue('Recovered');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
