import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JoinCodeScanner } from '@/components/homework/join-code-scanner';
import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { fonts } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useJoinClass } from '@/hooks/use-membership';
import type { ScreenProps } from '@/navigation/types';
import { translateError } from '@/services/api/errors';
import { showErrorToast, showToast } from '@/services/toast';
import { JOIN_CODE_LENGTH, normalizeJoinCode, parseJoinLink } from '@/utils/join-code';

function JoinClassForm({ route, navigation }: ScreenProps<'JoinClass'>) {
  const { t } = useTranslation('homework');
  const { clipboard } = useDevice();
  const joinClass = useJoinClass();
  // A link only fills the field in: joining shows the student's name to the teacher.
  const [text, setText] = useState(route.params?.code ?? '');
  const [error, setError] = useState<string>();
  const [isScanning, setIsScanning] = useState(false);

  function changeText(nextText: string) {
    setText(parseJoinLink(nextText) ?? nextText);
    setError(undefined);
  }

  function submitCode(typedCode: string) {
    const code = normalizeJoinCode(typedCode);
    if (code.length !== JOIN_CODE_LENGTH) return setError(t('join.incomplete'));
    joinClass.mutate(code, {
      onError: (joinError) => setError(translateError(joinError)),
      onSuccess: ({ name }) => {
        showToast(t('join.joined', { name }));
        navigation.goBack();
      },
    });
  }

  function submitScannedCode(code: string) {
    setIsScanning(false);
    changeText(code);
    submitCode(code);
  }

  return (
    <Screen
      title={t('join.title')}
      headerEnd={
        <IconButton
          icon="people-outline"
          label={t('classes.title')}
          onPress={() => navigation.navigate('MyClasses')}
        />
      }
      footer={
        <Button
          label={t('join.submit')}
          loading={joinClass.isPending}
          onPress={() => submitCode(text)}
        />
      }
    >
      <ScreenIntro
        pose={error ? 'think' : 'idle'}
        title={t('join.heading')}
        message={t('join.message')}
      />
      <TextField
        label={t('join.codeLabel')}
        value={text}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        style={styles.code}
        onChangeText={changeText}
        onSubmitEditing={() => submitCode(text)}
      />
      <ButtonRow>
        <Button
          label={t('join.paste')}
          icon="clipboard-outline"
          variant="secondary"
          size="small"
          onPress={() => clipboard.getText().then(changeText, showErrorToast)}
        />
        <Button
          label={t('join.scanShort')}
          accessibilityLabel={t('join.scan')}
          icon="qr-code-outline"
          variant="secondary"
          size="small"
          onPress={() => setIsScanning(true)}
        />
      </ButtonRow>
      <Sheet visible={isScanning} title={t('join.scan')} onClose={() => setIsScanning(false)}>
        <JoinCodeScanner onCode={submitScannedCode} />
      </Sheet>
    </Screen>
  );
}

export function JoinClassScreen(props: ScreenProps<'JoinClass'>) {
  // A second link opened on this screen replaces the code.
  return <JoinClassForm key={props.route.params?.code} {...props} />;
}

const styles = StyleSheet.create({
  code: {
    minHeight: 68,
    fontFamily: fonts.black,
    fontSize: 30,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
