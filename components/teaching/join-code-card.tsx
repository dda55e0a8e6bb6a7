import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DirectionView } from '@/components/ui/direction-view';
import { IconButton } from '@/components/ui/icon-button';
import { QrCode } from '@/components/ui/qr-code';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useIsShort } from '@/hooks/use-is-short';
import { useTheme } from '@/hooks/use-theme';
import { showErrorToast, showToast } from '@/services/toast';
import { buildJoinLink } from '@/utils/join-code';

export function JoinCodeCard({ className, code }: { className: string; code: string }) {
  const { t } = useTranslation(['teaching', 'common']);
  const { colors } = useTheme();
  const { clipboard, sharing } = useDevice();
  const [isQrVisible, setIsQrVisible] = useState(false);
  const tileVariant = useIsNarrow() ? 'button' : 'heading';
  const qrSize = useIsShort() ? 176 : 232;
  const link = buildJoinLink(code);

  const copyCode = () =>
    void clipboard.setText(code).then(() => showToast(t('joinCode.copied')), showErrorToast);
  const shareCode = () =>
    void sharing
      .shareText(t('joinCode.invitation', { className, code, link }))
      .catch(showErrorToast);

  return (
    <>
      <Card tone="primary">
        <View style={styles.line}>
          <Text variant="label" style={styles.label}>
            {t('joinCode.label')}
          </Text>
          <Text variant="caption" aria-hidden>
            {t('joinCode.copyHint')}
          </Text>
        </View>
        <View style={styles.line}>
          <Pressable
            role="button"
            testID="join-code"
            aria-label={t('joinCode.copyLabel', { code: [...code].join(' ') })}
            onPress={copyCode}
            style={({ pressed }) => [styles.code, pressed && styles.pressed]}
          >
            <DirectionView direction="ltr" style={styles.tiles}>
              {[...code].map((character, index) => (
                <View
                  key={index}
                  style={[styles.tile, { backgroundColor: colors.paper, borderColor: colors.ink }]}
                >
                  <Text variant={tileVariant} color="ink" maxFontSizeMultiplier={1.2}>
                    {character}
                  </Text>
                </View>
              ))}
            </DirectionView>
          </Pressable>
          <View style={styles.buttons}>
            <IconButton
              icon="qr-code"
              size={40}
              label={t('joinCode.showQr')}
              onPress={() => setIsQrVisible(true)}
            />
            <IconButton
              icon="share-outline"
              size={40}
              label={t('joinCode.share')}
              onPress={shareCode}
            />
          </View>
        </View>
      </Card>
      <Sheet
        visible={isQrVisible}
        title={className}
        onClose={() => setIsQrVisible(false)}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="copy-outline"
              label={t('common:actions.copy')}
              onPress={copyCode}
            />
            <Button icon="share-outline" label={t('common:actions.share')} onPress={shareCode} />
          </ButtonRow>
        }
      >
        <View
          role="img"
          aria-label={t('joinCode.qrLabel')}
          style={[styles.qr, { backgroundColor: colors.paper, borderColor: colors.outline }]}
        >
          <QrCode value={link} size={qrSize} />
        </View>
        <Text variant="display" align="center" maxFontSizeMultiplier={1.2} style={styles.largeCode}>
          {code}
        </Text>
        <Text color="textSecondary" align="center">
          {t('joinCode.qrHint')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  code: { flexGrow: 1, flexBasis: 160 },
  tiles: { flexDirection: 'row', gap: 3 },
  label: { flexGrow: 1 },
  pressed: { opacity: 0.7 },
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.badge,
  },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  qr: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.control,
  },
  largeCode: { letterSpacing: 6 },
});
