import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';

const STARTERS = [
  { key: 'two', illustration: 'balance-scale' },
  { key: 'particle', illustration: 'puzzle-piece' },
  { key: 'tone', illustration: 'studio-microphone' },
  { key: 'order', illustration: 'steaming-bowl' },
] as const;

export function ChatStarters({ onAsk }: { onAsk: (question: string) => void }) {
  const { t } = useTranslation('assistant');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Notice pose="idle" title={t('chat.welcomeTitle')} message={t('chat.welcomeMessage')} />
      <SectionLabel label={t('chat.startersLabel')} />
      {STARTERS.map(({ key, illustration }) => (
        <Row
          key={key}
          title={t(`chat.starters.${key}`)}
          leading={<IllustrationTile name={illustration} />}
          onPress={() => onAsk(t(`chat.starters.${key}`))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.sm },
});
