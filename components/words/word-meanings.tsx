import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SampleLabel } from '@/components/feedback/sample-label';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { QueryLike } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useWordTranslation } from '@/hooks/use-dictionary';
import type { Schemas } from '@/services/api/client';
import { translateError } from '@/services/api/errors';

type Entry = Schemas['DictionaryEntry'];

interface WordMeaningsProps {
  text: string;
  query: QueryLike<Schemas['WordDetail']>;
}

/** The dictionary's English shows until the translation into the interface language arrives. */
export function WordMeanings({ text, query }: WordMeaningsProps) {
  const { t } = useTranslation('words');
  const translation = useWordTranslation(text);
  const [showsOtherEntries, setShowsOtherEntries] = useState(false);
  if (!query.data) return <MeaningsFallback query={query} />;

  const { entries, isPhrase } = query.data;
  if (entries.length === 0) return <Text color="textSecondary">{t('sheet.noEntry')}</Text>;
  const mainEntry = isPhrase ? undefined : entries[0];
  const otherEntries = isPhrase ? entries : entries.slice(1);
  const getTranslated = (entry: Entry) => translation.data?.meanings[entry.key];

  return (
    <>
      {mainEntry && (
        <MainEntry text={text} entry={mainEntry} translated={getTranslated(mainEntry)} />
      )}
      {translation.data && <SampleLabel />}
      {translation.isFetching && <Note text={t('sheet.translating')} />}
      {translation.isError && !translation.isFetching && <Note text={t('sheet.notTranslated')} />}
      {isPhrase && <Note text={t('sheet.parts')} />}
      {(isPhrase || showsOtherEntries) &&
        otherEntries.map((entry) => (
          <Card key={entry.key} tone="panel" style={styles.otherEntry}>
            <Text variant="rowTitle">
              {isPhrase ? `${entry.simplified} ${entry.pinyin}` : entry.pinyin}
            </Text>
            <Text>{(getTranslated(entry) ?? entry.meanings).join('; ')}</Text>
          </Card>
        ))}
      {!isPhrase && !showsOtherEntries && otherEntries.length > 0 && (
        <Button
          variant="text"
          label={t('sheet.otherEntries', { count: otherEntries.length })}
          onPress={() => setShowsOtherEntries(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

function MainEntry({
  text,
  entry,
  translated,
}: {
  text: string;
  entry: Entry;
  translated?: string[];
}) {
  const { t } = useTranslation('words');
  const english = entry.meanings.join('; ');
  const measureWords = entry.measureWords.map((word) => `${word.text} ${word.pinyin}`).join(', ');
  return (
    <>
      <Text style={styles.meaning}>{translated?.join('; ') ?? english}</Text>
      {translated && <Note text={t('sheet.english', { meanings: english })} />}
      {!!measureWords && <Note text={t('sheet.measureWords', { words: measureWords })} />}
      {entry.simplified !== text && (
        <Note text={t('sheet.simplified', { word: entry.simplified })} />
      )}
      {entry.traditional !== text && (
        <Note text={t('sheet.traditional', { word: entry.traditional })} />
      )}
    </>
  );
}

function Note({ text }: { text: string }) {
  return <Text color="textSecondary">{text}</Text>;
}

/** Compact states, since the characters, their pinyin and their sound still work without the server. */
function MeaningsFallback({ query }: { query: QueryLike }) {
  const { t } = useTranslation(['words', 'common']);
  if (query.fetchStatus === 'paused') {
    return <Notice icon="cloud-offline-outline" message={t('sheet.offline')} />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    const action = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        message={translateError(query.error)}
        action={action}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
      <Skeleton width="70%" height={18} />
      <Skeleton width="45%" height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { fontSize: 17, lineHeight: 24 },
  otherEntry: { gap: 2, marginTop: spacing.xs, paddingVertical: spacing.sm },
  more: { alignSelf: 'flex-start', marginStart: -spacing.sm },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
});
