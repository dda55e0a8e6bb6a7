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

/** Presses the button named `menuName`, then the action sheet's entry `label`. */
export async function chooseMenuAction(menuName: string | RegExp, label: string): Promise<void> {
  await pressButton(menuName);
  await fireEventAsync.press(await screen.findByText(label));
}
