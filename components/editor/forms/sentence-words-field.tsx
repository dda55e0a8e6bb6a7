import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';

interface SentenceWordsFieldProps {
  words: string[];
  onChange: (words: string[]) => void;
  error?: string;
}

/** Takes the sentence of a sentence-building exercise and reports its chips. */
export function SentenceWordsField({ words, onChange, error }: SentenceWordsFieldProps) {
  const { t } = useTranslation('editor');
  const [text, setText] = useState(words.join(' '));
  return (
    <TextField
      label={t('order.sentence')}
      hint={t('order.sentenceHint')}
      placeholder="我 今天 去 商店"
      isChinese
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(nextText.split(/\s+/).filter(Boolean));
      }}
      error={error}
    />
  );
}
