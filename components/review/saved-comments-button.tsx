import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DeletableRow } from '@/components/ui/deletable-row';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { FieldButton } from '@/components/ui/text-field';
import { useSavedComments } from '@/hooks/use-saved-comments';

interface SavedCommentsButtonProps {
  comment: string;
  onChange: (comment: string) => void;
}

export function SavedCommentsButton({ comment, onChange }: SavedCommentsButtonProps) {
  const { t } = useTranslation('insights');
  const [isOpen, setIsOpen] = useState(false);
  const { query, saveComment, deleteComment } = useSavedComments();
  const text = comment.trim();
  const canSave = text !== '' && !query.data?.items.some((saved) => saved.text === text);

  function appendComment(savedText: string) {
    onChange(text ? `${text} ${savedText}` : savedText);
    setIsOpen(false);
  }

  return (
    <>
      <FieldButton
        icon="bookmark-outline"
        label={t('comments.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('comments.title')}
        footer={
          canSave && (
            <Button
              icon="bookmark"
              label={t('comments.save')}
              loading={saveComment.isPending}
              onPress={() => saveComment.mutate(text)}
            />
          )
        }
      >
        <QueryState query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice pose="idle" message={t('comments.empty')} />
            ) : (
              items.map((saved) => (
                <DeletableRow
                  key={saved.id}
                  title={saved.text}
                  onPress={() => appendComment(saved.text)}
                  deletion={{ title: t('comments.deleteTitle'), message: saved.text }}
                  onDelete={() => deleteComment.mutate(saved.id)}
                />
              ))
            )
          }
        </QueryState>
      </Sheet>
    </>
  );
}
