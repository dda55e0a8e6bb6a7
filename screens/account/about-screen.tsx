import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SectionLabel } from '@/components/ui/section-label';
import { CREDITS } from '@/constants/credits';
import { showErrorToast } from '@/services/toast';

export function AboutScreen() {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen title={t('about.title')}>
      <ScreenIntro
        pose="cheer"
        title={t('common:appName')}
        message={t('about.version', { version: Constants.expoConfig?.version })}
      />
      <Notice icon="sparkles" message={t('about.aiNotice')} />
      <SectionLabel label={t('about.credits')} />
      <RowGroup>
        {CREDITS.map(({ name, purpose, authors, licence, url }) => (
          <GroupRow
            key={name}
            role="link"
            title={name}
            subtitle={`${t(`about.purposes.${purpose}`)}\n${authors} · ${licence}`}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
