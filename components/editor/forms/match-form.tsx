import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { PromptField } from '@/components/editor/question-fields';
import { limitedText, MAX_LENGTHS, requiredText } from '@/components/editor/rules';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { FieldButton, TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { Schemas } from '@/services/api/client';
import { removeAt } from '@/utils/arrays';

import { PairPhotoButton } from './pair-photo-button';

const MIN_PAIRS = 2;
const MAX_PAIRS = 8;
const EMPTY_PAIR = { left: '', right: '' };

function MatchForm(props: ExerciseFormProps) {
  const { t } = useTranslation('editor');
  const { content, onChange, getError } = props;
  const isStacked = useIsNarrow();
  const pairs = content.pairs ?? [];

  const changePair = (index: number, change: Partial<Schemas['Pair']>) =>
    onChange((latest) => ({
      pairs: latest.pairs?.map((pair, pairIndex) =>
        pairIndex === index ? { ...pair, ...change } : pair,
      ),
    }));

  return (
    <>
      <PromptField
        {...props}
        label={t('fields.instruction')}
        placeholder={t('match.instruction')}
      />
      <SectionLabel label={t('match.pairs')} count={pairs.length} />
      <Text variant="caption" color="textSecondary">
        {t('match.pairsHint')}
      </Text>
      {pairs.map((pair, index) => {
        const number = index + 1;
        return (
          <View key={index} style={[styles.pair, isStacked && styles.stackedPair]}>
            <PairPhotoButton
              pairNumber={number}
              imageUrl={pair.leftImageUrl}
              onChange={(file) =>
                changePair(index, {
                  leftImageId: file?.id,
                  leftImageUrl: file?.url,
                  leftPicture: undefined,
                })
              }
            />
            <View style={[styles.fields, !isStacked && styles.fieldRow]}>
              <TextField
                label={t('match.left', { number })}
                hidesLabel
                placeholder={t(pair.leftImageId ? 'match.photoDescription' : 'match.word')}
                value={pair.left}
                onChangeText={(left) => changePair(index, { left })}
                error={getError(`pairs.${index}.left`)}
                containerStyle={!isStacked && styles.left}
              />
              <TextField
                label={t('match.right', { number })}
                hidesLabel
                placeholder={t(pair.leftImageId ? 'match.word' : 'match.meaning')}
                value={pair.right}
                onChangeText={(right) => changePair(index, { right })}
                error={getError(`pairs.${index}.right`)}
                containerStyle={!isStacked && styles.right}
                trailing={
                  pairs.length > MIN_PAIRS && (
                    <FieldButton
                      icon="close"
                      label={t('match.removePair', { number })}
                      onPress={() => onChange({ pairs: removeAt(pairs, index) })}
                    />
                  )
                }
              />
            </View>
          </View>
        );
      })}
      {pairs.length < MAX_PAIRS && (
        <Button
          variant="text"
          icon="add"
          label={t('match.addPair')}
          onPress={() => onChange({ pairs: [...pairs, EMPTY_PAIR] })}
        />
      )}
    </>
  );
}

const pairSchema = z.object({
  left: limitedText(MAX_LENGTHS.tile),
  leftImageId: z.string().optional(),
  leftPicture: z.string().optional(),
  right: requiredText(MAX_LENGTHS.tile),
});

const pairsSchema = z.array(pairSchema).superRefine((pairs, context) => {
  const tiles = pairs.map((pair) => [pair.left, pair.leftImageId, pair.leftPicture].join(''));
  tiles.forEach((tile, index) => {
    if (tile === '' || tiles.indexOf(tile) < index) {
      const message = tile === '' ? 'required' : 'duplicate';
      context.addIssue({ code: 'custom', path: [index, 'left'], message });
    }
  });
});

export const matchForm: ExerciseFormDefinition = {
  Form: MatchForm,
  skills: ['read'],
  initialContent: { pairs: [EMPTY_PAIR, EMPTY_PAIR, EMPTY_PAIR, EMPTY_PAIR] },
  schema: z.object({ pairs: pairsSchema }),
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedPair: { marginBottom: spacing.sm },
  fields: { flex: 1, gap: 6 },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  left: { flex: 4 },
  right: { flex: 7 },
});
