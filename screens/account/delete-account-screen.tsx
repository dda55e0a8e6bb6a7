import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/account/export-row';
import { PasswordField } from '@/components/auth/credential-fields';
import { useConfirm } from '@/components/ui/dialog';
import { FormFooter } from '@/components/ui/form-footer';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/contexts/session-context';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { accountDeletionSchema } from '@/services/account-forms';
import { showToast } from '@/services/toast';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { role, email } = useProfile();
  const confirm = useConfirm();
  const { deleteAccount } = useAccount();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage', { email }),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(values);
      showToast(t('deletion.done'));
    },
    { wrong_password: 'password' },
  );

  return (
    <Screen
      title={t('deletion.title')}
      footer={<FormFooter variant="danger" label={t('deletion.submit')} {...submission} />}
    >
      <Notice
        tone="danger"
        pose="sad"
        title={t('deletion.warning')}
        message={t(`deletion.losses.${role}`)}
      />
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <PasswordField
        control={form.control}
        name="password"
        hint={t('deletion.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
