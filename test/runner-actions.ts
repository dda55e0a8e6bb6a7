import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function chooseAndCheck(name: string): Promise<void> {
  await chooseOption(name);
  await pressButton('Check');
}
