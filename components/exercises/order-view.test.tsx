import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { ExercisePreview } from './exercise-preview';

import { buildExercise } from '@/dev/fake-api/sample-homework';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/runner-actions';

function renderOrders(...orders: string[][]) {
  const exercise = buildExercise({ id: 'order', type: 'order', answer: { orders } });
  return renderWithProviders(<ExercisePreview exercise={exercise} />);
}

/** `chipIndex` chooses among the chips in the word bank that show `word`. */
async function addChip(word: string, chipIndex = 0) {
  const wordBank = within(await screen.findByLabelText('Words to use'));
  await fireEventAsync.press(wordBank.getAllByRole('button', { name: word })[chipIndex]!);
}

it.each([0, 1])('accepts 我 chip %i of 我爱我家 as the first word', async (chipIndex) => {
  await renderOrders(['我', '爱', '我', '家']);
  await addChip('我', chipIndex);
  for (const word of ['爱', '我', '家']) await addChip(word);

  await pressButton('Check');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

it('accepts the teacher’s second order', async () => {
  await renderOrders(['我', '明天', '去'], ['明天', '我', '去']);
  for (const word of ['明天', '我', '去']) await addChip(word);

  await pressButton('Check');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});
