import { useTranslation } from 'react-i18next';

import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import type { Schemas } from '@/services/api/client';

import { Tile, TileGrid } from './tile-grid';
import { useOpenPracticeMode } from './use-open-practice-mode';
import { useSoundLabel } from './use-sound-label';

const TILES = [
  { mode: 'speaking', illustration: 'studio-microphone', tone: 'danger' },
  { mode: 'vocabulary', illustration: 'puzzle-piece', tone: 'success' },
  { mode: 'dialogue', illustration: 'speech-balloon', tone: 'info' },
  { mode: 'writing', illustration: 'writing-hand', tone: 'warning' },
] as const;

export function PracticeModes({ weakestSound }: { weakestSound?: Schemas['PracticeSound'] }) {
  const { t } = useTranslation('practice');
  const openMode = useOpenPracticeMode();
  const getSoundLabel = useSoundLabel();
  return (
    <>
      <TileGrid>
        {TILES.map(({ mode, illustration, tone }) => (
          <Tile
            key={mode}
            illustration={illustration}
            tone={tone}
            title={t(`modes.${mode}.title`)}
            subtitle={
              mode === 'speaking' && weakestSound
                ? t('weakSpot', { sound: getSoundLabel(weakestSound) })
                : t(`modes.${mode}.subtitle`)
            }
            onPress={() => openMode(mode)}
          />
        ))}
      </TileGrid>
      <Row
        title={t('modes.tones.title')}
        subtitle={t('modes.tones.subtitle')}
        leading={<IllustrationTile name="headphone" />}
        showsChevron
        onPress={() => openMode('tones')}
      />
    </>
  );
}
