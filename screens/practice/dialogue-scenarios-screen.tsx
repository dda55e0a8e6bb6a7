import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Tile, TileGrid } from '@/components/practice/tile-grid';
import { IllustrationTile, type IllustrationName } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

interface ScenarioTile {
  scenario: Schemas['PracticeScenario'];
  illustration: IllustrationName;
  tone: Tone;
}

const SCENARIO_TILES: ScenarioTile[] = [
  { scenario: 'introductions', illustration: 'waving-hand', tone: 'info' },
  { scenario: 'restaurant', illustration: 'steaming-bowl', tone: 'danger' },
  { scenario: 'shopping', illustration: 'shopping-bags', tone: 'warning' },
  { scenario: 'directions', illustration: 'world-map', tone: 'success' },
  { scenario: 'taxi', illustration: 'taxi', tone: 'success' },
  { scenario: 'train', illustration: 'high-speed-train', tone: 'info' },
  { scenario: 'hotel', illustration: 'hotel', tone: 'danger' },
  { scenario: 'doctor', illustration: 'health-worker', tone: 'success' },
  { scenario: 'weekend', illustration: 'popcorn', tone: 'warning' },
  { scenario: 'classroom', illustration: 'school', tone: 'info' },
  { scenario: 'apartment', illustration: 'key', tone: 'info' },
  { scenario: 'interview', illustration: 'briefcase', tone: 'warning' },
];

export function DialogueScenariosScreen() {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  return (
    <Screen title={t('modes.dialogue.title')}>
      <Row
        title={t('ownScenario.title')}
        subtitle={t('ownScenario.subtitle')}
        leading={<IllustrationTile name="pencil" />}
        showsChevron
        onPress={() => navigation.navigate('OwnPractice', { mode: 'dialogue' })}
      />
      <SectionLabel label={t('pickScenario')} />
      <TileGrid>
        {SCENARIO_TILES.map(({ scenario, illustration, tone }) => {
          const title = t(`scenarios.${scenario}`);
          return (
            <Tile
              key={scenario}
              illustration={illustration}
              tone={tone}
              title={title}
              onPress={() =>
                navigation.navigate('StartPractice', { mode: 'dialogue', scenario, title })
              }
            />
          );
        })}
      </TileGrid>
    </Screen>
  );
}
