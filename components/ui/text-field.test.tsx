import { fireEvent, render, screen } from '@testing-library/react-native';

import { fonts } from '@/constants/theme';
import '@/services/i18n';

import { Text } from './text';
import { TextField } from './text-field';

it('counts code points and keeps text past the limit', () => {
  render(<TextField label="Essay" multiline maxCharacters={2} value="𠮷😀茶" />);
  expect(screen.getByText('3 / 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Essay')).not.toHaveProp('maxLength');
});

it('counts 𧒽测试 as three characters', () => {
  render(<TextField label="Essay" multiline maxCharacters={3} value="𧒽测试" />);
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

it('passes on the letters that a pinyin keyboard composes past the limit', () => {
  const onChangeText = jest.fn();
  render(<TextField label="Essay" maxCharacters={3} value="我爱" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Essay'), '我爱zhuang');

  expect(onChangeText).toHaveBeenCalledWith('我爱zhuang');
});

it('sets only the Chinese run of a sentence in the Chinese font', () => {
  render(<Text>Say 茶。 again</Text>);
  expect(screen.getByText('茶。')).toHaveStyle({ fontFamily: fonts.chinese });
  expect(screen.getByText('Say 茶。 again')).toHaveStyle({ fontFamily: fonts.medium });
});
