import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

const SEGMENTS = ['chat', 'translate', 'photo', 'voice'] as const;
export type AssistantSegment = (typeof SEGMENTS)[number];

/** Draws the header of the screen that hosts a view, with the view's own button, if it has one. */
export type RenderHeader = (action?: ReactNode) => ReactNode;

interface AssistantHeaderProps {
  variant: 'tab' | 'stack';
  segment: AssistantSegment;
  onChangeSegment: (segment: AssistantSegment) => void;
  action?: ReactNode;
}

export function AssistantHeader({
  variant,
  segment,
  onChangeSegment,
  action,
}: AssistantHeaderProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();

  function openHistory() {
    if (segment === 'chat' || segment === 'voice') {
      navigation.navigate('ThreadHistory', { mode: segment });
    } else {
      navigation.navigate('TranslationHistory');
    }
  }

  return (
    <>
      <ScreenHeader
        variant={variant}
        title={t('common:tabs.assistant')}
        headerEnd={
          <>
            {action}
            <IconButton icon="time-outline" label={t('history.open')} onPress={openHistory} />
          </>
        }
      />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={onChangeSegment}
      />
    </>
  );
}
