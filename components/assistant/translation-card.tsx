import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListenButton } from '@/components/audio/listen-button';
import { AnnotatedText } from '@/components/chinese/annotated-text';
import { PinyinToggle } from '@/components/chinese/pinyin-toggle';
import { SampleLabel } from '@/components/feedback/sample-label';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Schemas } from '@/services/api/client';
import { showToast } from '@/services/toast';

export function TranslationCard({ translation }: { translation: Schemas['Translation'] }) {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const { result, meaning, sourceLangName } = translation;
  const words = translation.annotations[result];
  useAnnouncement(result);

  async function copyResult() {
    await clipboard.setText(result);
    showToast(t('common:copied'));
  }

  return (
    <Card testID="translation" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.badges}>
          {!!sourceLangName && (
            <Badge icon="language" label={t('translate.detected', { language: sourceLangName })} />
          )}
          <SampleLabel />
        </View>
        <PinyinToggle />
      </View>
      <AnnotatedText text={result} words={words} />
      {!!meaning && (
        <Card tone="panel">
          <Text selectable>{meaning}</Text>
        </Card>
      )}
      <View style={styles.row}>
        <ListenButton text={result} />
        <IconButton
          variant="raised"
          icon="copy-outline"
          label={t('common:actions.copy')}
          onPress={() => void copyResult()}
        />
        <Button
          variant="secondary"
          size="small"
          icon="mic"
          label={t('translate.sayIt')}
          onPress={() => navigation.navigate('SayIt', { text: result, words })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  fill: { flex: 1 },
});
