import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';

/** Invites a learner without a level to take the assessment or to pick one. */
export function FindLevelCard() {
  const { t } = useTranslation(['placement', 'common']);
  const navigation = useNavigation();
  return (
    <HeroCard
      label={t('welcome.label')}
      title={t('welcome.title')}
      caption={t('status.notTaken')}
      pose="idle"
    >
      <Button
        label={t('common:actions.start')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Placement')}
      />
      <Button
        label={t('welcome.pickLevel')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('StartingLevel')}
      />
    </HeroCard>
  );
}
