import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoTiles } from '@/components/auth/logo-tiles';
import { Button } from '@/components/ui/button';
import { Illustration } from '@/components/ui/illustration';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { OnPrimaryTheme } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';
import type { ScreenProps } from '@/navigation/types';

const BENEFITS = [
  { key: 'marking', illustration: 'memo' },
  { key: 'tones', illustration: 'studio-microphone' },
  { key: 'tutor', illustration: 'speech-balloon' },
] as const;

/** The height of the panel and the title, which do not shrink with the window. */
const FIXED_CONTENT_HEIGHT = 420;
const FULL_ARTWORK_HEIGHT = 330;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const spareHeight =
    useWindowDimensions().height - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT;
  const artworkScale = Math.min(1, Math.max(0.45, spareHeight / FULL_ARTWORK_HEIGHT));

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.primary }}
      contentContainerStyle={styles.page}
    >
      <OnPrimaryTheme>
        <View style={[styles.hero, { marginTop: insets.top }]}>
          <LogoTiles size={92 * artworkScale} />
          <View style={{ marginTop: spacing.md * artworkScale }}>
            <Mascot pose="cheer" size={200 * artworkScale} />
          </View>
          <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.2}>
            {t('common:appName')}
          </Text>
          <Text variant="rowTitle" align="center">
            {t('tagline')}
          </Text>
        </View>
      </OnPrimaryTheme>
      <View
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            borderColor: colors.ink,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.column}>
          {BENEFITS.map(({ key, illustration }) => (
            <View key={key} style={styles.benefit}>
              <Illustration name={illustration} />
              <Text variant="bodyStrong" style={styles.benefitText}>
                {t(`benefits.${key}`)}
              </Text>
            </View>
          ))}
          <Button
            label={t('createAccount')}
            onPress={() => navigation.navigate('SignUp')}
            style={styles.firstButton}
          />
          <Button
            label={t('signIn')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: 20,
    gap: 10,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  benefitText: { flex: 1 },
  firstButton: { marginTop: spacing.sm },
});
