import { render, screen } from '@testing-library/react-native';

import { fonts } from '@/constants/theme';
import '@/services/i18n';

import { Text } from './text';
import { TextField } from './text-field';

it('counts code points and keeps text past the limit', () => {
  render(<TextField label="Essay" multiline maxCharacters={2} value="𠮷😀茶" />);
  expect(screen.getByText('3 / 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Essay')).not.toHaveProp('maxLength');
});

it('sets only the Chinese run of a sentence in the Chinese font', () => {
  render(<Text>Say 茶。 again</Text>);
  expect(screen.getByText('茶。')).toHaveStyle({ fontFamily: fonts.chinese });
  expect(screen.getByText('Say 茶。 again')).toHaveStyle({ fontFamily: fonts.medium });
});
