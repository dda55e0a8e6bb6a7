import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassNameSheet } from '@/components/teaching/class-name-sheet';
import { RefusalBanner } from '@/components/sync/refusal-banner';
import { Badge } from '@/components/ui/badge';
import { OpenAssistantButton } from '@/components/assistant/open-assistant-button';
import { IconButton } from '@/components/ui/icon-button';
import { IllustrationTile } from '@/components/ui/illustration';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useClasses } from '@/hooks/use-classes';
import { useSyncState } from '@/hooks/use-sync';
import { useCreateClass } from '@/hooks/use-teacher-classes';

export function ClassesScreen() {
  const { t } = useTranslation(['teaching', 'common']);
  const navigation = useNavigation();
  const query = useClasses();
  const hasRefusal = useSyncState().refusals.length > 0;
  const createClass = useCreateClass();
  const [isCreating, setIsCreating] = useState(false);

  const openClass = (classId: string) => navigation.navigate('ClassDetail', { classId });
  const startCreating = () => {
    createClass.reset();
    setIsCreating(true);
  };

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.classes')}
      scroll={false}
      headerEnd={
        <>
          <OpenAssistantButton />
          <IconButton icon="add" label={t('classes.new')} onPress={startCreating} />
        </>
      }
    >
      <List
        query={query}
        data={query.data}
        header={hasRefusal && <RefusalBanner />}
        keyExtractor={(classroom) => classroom.id}
        renderItem={({ item: classroom }) => (
          <Row
            leading={<IllustrationTile name={classroom.isClosed ? 'locked' : 'school'} />}
            title={classroom.name}
            subtitle={t('studentCount', { count: classroom.studentCount })}
            trailing={
              classroom.isClosed ? (
                <Badge label={t('status.closed')} />
              ) : (
                <Badge tone="info" label={classroom.joinCode ?? ''} />
              )
            }
            showsChevron
            onPress={() => openClass(classroom.id)}
          />
        )}
        empty={
          <EmptyState
            pose="cheer"
            title={t('classes.emptyTitle')}
            message={t('classes.emptyMessage')}
            action={{ label: t('classes.createFirst'), icon: 'add', onPress: startCreating }}
          />
        }
      />
      {isCreating && (
        <ClassNameSheet
          mutation={createClass}
          onSaved={openClass}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
