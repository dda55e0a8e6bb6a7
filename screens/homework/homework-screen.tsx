import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StreakBadge } from '@/components/account/streak-badge';
import { ContinueCard } from '@/components/homework/continue-card';
import { HomeworkEmpty } from '@/components/homework/homework-empty';
import { HomeworkRow } from '@/components/homework/homework-row';
import { RefusalBanner } from '@/components/sync/refusal-banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useHomework, useOfflineHomework } from '@/hooks/use-homework';
import { useNow } from '@/hooks/use-now';
import { useIsOnline, useSyncState } from '@/hooks/use-sync';
import { groupHomework, type HomeworkEntry } from '@/services/sync/homework-entries';

const GROUP_NAMES = ['toDo', 'overdue', 'done'] as const;

type GroupName = (typeof GROUP_NAMES)[number];
type ListItem = GroupName | HomeworkEntry;

export function HomeworkScreen() {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const hasRefusal = useSyncState().refusals.length > 0;
  const { query, entries = [] } = useHomework();
  useOfflineHomework();

  const groups = groupHomework(entries, now);
  const { current } = groups;
  const isAllDone =
    entries.length > 0 &&
    !hasRefusal &&
    entries.every(({ status }) => status === 'handedIn' || status === 'missed');
  const items = GROUP_NAMES.flatMap((name): ListItem[] =>
    groups[name].length > 0 ? [name, ...groups[name]] : [],
  );

  function openEntry({ status, assignment, submissionId }: HomeworkEntry) {
    if (submissionId && (status === 'handedIn' || status === 'unsent')) {
      navigation.navigate('Result', { submissionId });
    } else {
      navigation.navigate('Runner', { assignmentId: assignment.id });
    }
  }

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item !== 'string') {
      return <HomeworkRow entry={item} now={now} onPress={() => openEntry(item)} />;
    }
    const count = item === 'done' ? undefined : groups[item].length;
    return <SectionLabel label={t(`groups.${item}`)} count={count} />;
  }

  const showsOffline = !isOnline && entries.length > 0;
  const header = (hasRefusal || showsOffline || current || isAllDone) && (
    <>
      <RefusalBanner />
      {showsOffline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      {current && <ContinueCard entry={current} now={now} onPress={() => openEntry(current)} />}
      {isAllDone && (
        <Notice pose="cheer" title={t('allDone.title')} message={t('allDone.message')} />
      )}
    </>
  );

  return (
    <Screen
      variant="tab"
      title={t('title')}
      scroll={false}
      headerEnd={
        <>
          <StreakBadge />
          <IconButton
            icon="add"
            label={t('join.add')}
            onPress={() => navigation.navigate('JoinClass')}
          />
        </>
      }
    >
      <List
        query={query}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.assignment.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        header={header}
        empty={!current && <HomeworkEmpty />}
        footer={
          entries.length > 0 && (
            <Button
              label={t('classes.title')}
              icon="people-outline"
              variant="text"
              onPress={() => navigation.navigate('MyClasses')}
            />
          )
        }
      />
    </Screen>
  );
}
