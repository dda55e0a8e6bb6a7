import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { IllustrationTile } from '@/components/ui/illustration';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useClasses } from '@/hooks/use-classes';
import { useLeaveClass } from '@/hooks/use-membership';
import type { ScreenProps } from '@/navigation/types';
import type { Schemas } from '@/services/api/client';
import { showErrorToast, showToast } from '@/services/toast';

export function MyClassesScreen({ navigation }: ScreenProps<'MyClasses'>) {
  const { t } = useTranslation('homework');
  const confirm = useConfirm();
  const query = useClasses();
  const leaveClass = useLeaveClass();

  async function confirmLeave({ id, name }: Schemas['Class']) {
    const isConfirmed = await confirm({
      title: t('classes.leaveTitle', { name }),
      message: t('classes.leaveMessage'),
      confirmLabel: t('classes.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveClass.mutate(id, {
      onSuccess: () => showToast(t('classes.left', { name })),
      onError: showErrorToast,
    });
  }

  function renderClass({ item }: { item: Schemas['Class'] }) {
    const details = [item.teacherName, item.isClosed && t('classes.closed')];
    return (
      <Row
        title={item.name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<IllustrationTile name="school" />}
        trailing={
          <Button
            label={t('classes.leave')}
            accessibilityLabel={t('classes.leaveLabel', { name: item.name })}
            variant="text"
            loading={leaveClass.isPending && leaveClass.variables === item.id}
            onPress={() => void confirmLeave(item)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('classes.title')}
      scroll={false}
      footer={<Button label={t('join.title')} onPress={() => navigation.popTo('JoinClass')} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={renderClass}
        empty={<EmptyState title={t('classes.emptyTitle')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
