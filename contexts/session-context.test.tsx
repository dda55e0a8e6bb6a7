import { waitFor } from '@testing-library/react-native';

import { useSession } from './session-context';

import { Button } from '@/components/ui/button';
import { renderInApp } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

function SignOutButton() {
  return <Button label="Sign out" onPress={useSession().endSession} />;
}

it('clears the file cache when the session ends, and not before', async () => {
  const { device } = await renderInApp(<SignOutButton />);
  expect(device.files.clearCache).not.toHaveBeenCalled();

  await pressButton('Sign out');

  await waitFor(() => expect(device.files.clearCache).toHaveBeenCalledTimes(1));
});
