import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassMenuButton } from '@/components/teaching/class-menu-button';
import { CLASS_SEGMENTS, type ClassSegmentName } from '@/components/teaching/class-segments';
import { JoinCodeCard } from '@/components/teaching/join-code-card';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useClass } from '@/hooks/use-teacher-classes';
import type { ScreenProps } from '@/navigation/types';

const SEGMENT_NAMES = Object.keys(CLASS_SEGMENTS) as ClassSegmentName[];

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>) {
  const { t } = useTranslation('teaching');
  const query = useClass(route.params.classId);
  const [segmentName, setSegmentName] = useState<ClassSegmentName>('assignments');
  const { Content, Footer, HeaderAction = ClassMenuButton } = CLASS_SEGMENTS[segmentName];

  const classroom = query.data;
  if (!classroom) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const header = (
    <>
      {classroom.isClosed ? (
        <Notice
          icon="lock-closed"
          title={t('class.closedTitle')}
          message={t('class.closedMessage')}
        />
      ) : (
        <JoinCodeCard className={classroom.name} code={classroom.joinCode ?? ''} />
      )}
      <SegmentedControl
        options={SEGMENT_NAMES.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segmentName}
        onChange={setSegmentName}
      />
    </>
  );

  return (
    <Screen
      title={classroom.name}
      scroll={false}
      headerEnd={<HeaderAction classroom={classroom} />}
      footer={Footer && !classroom.isClosed && <Footer classroom={classroom} />}
    >
      <Content classroom={classroom} header={header} />
    </Screen>
  );
}
