import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { QueryState } from '@/components/ui/query-state';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCharacterReadings } from '@/hooks/use-dictionary';

interface ReadingSheetProps {
  character: string;
  /** The reading that the character has now. */
  pinyin?: string;
  /** Whether the teacher chose `pinyin`. */
  isChosen: boolean;
  /** Receives undefined to return to the automatic reading. */
  onChoose: (pinyin: string | undefined) => void;
  onClose: () => void;
}

export function ReadingSheet({
  character,
  pinyin,
  isChosen,
  onChoose,
  onClose,
}: ReadingSheetProps) {
  const { t } = useTranslation('words');
  const query = useCharacterReadings(character);
  return (
    <Sheet visible title={t('readings.choose', { character })} onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((reading) => (
              <GroupRow
                key={reading.pinyin}
                role="radio"
                aria-checked={reading.pinyin === pinyin}
                title={reading.pinyin}
                subtitle={reading.meaning || t('readings.changedTone')}
                trailing={reading.pinyin === pinyin && <Icon name="checkmark" color="link" />}
                onPress={() => onChoose(reading.pinyin)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {isChosen && (
        <Button variant="text" label={t('readings.reset')} onPress={() => onChoose(undefined)} />
      )}
    </Sheet>
  );
}
