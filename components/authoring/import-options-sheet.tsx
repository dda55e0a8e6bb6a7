import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ImportOptions } from '@/hooks/use-word-list';
import type { Schemas } from '@/services/api/client';

const ROLES = ['word', 'pinyin', 'meaning', 'ignored'] as const;
/** WHATWG labels, with the names that spreadsheet programs show for them. */
const ENCODING_NAMES = {
  'utf-8': 'UTF-8',
  gb18030: 'GB18030 / GBK',
  big5: 'Big5',
  'utf-16le': 'UTF-16',
};

interface ImportOptionsSheetProps {
  /** Absent if the file could not be read. */
  list?: Schemas['WordList'];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
  onClose: () => void;
}

export function ImportOptionsSheet({ list, options, onChange, onClose }: ImportOptionsSheetProps) {
  const { t } = useTranslation(['authoring', 'common']);
  const roles = options.roles ?? list?.columns.map((column) => column.role) ?? [];
  const encoding = options.encoding ?? list?.encoding?.replace('gbk', 'gb18030');

  /** Word, pinyin and meaning each belong to one column, so the previous holder becomes ignored. */
  const assignRole = (columnIndex: number, role: Schemas['ColumnRole']) =>
    onChange({
      ...options,
      roles: roles.map((current, index) => {
        if (index === columnIndex) return role;
        return current === role ? 'ignored' : current;
      }),
    });

  return (
    <Sheet
      visible
      title={t('options.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {(list?.sheets?.length ?? 0) > 1 && (
        <>
          <SectionLabel label={t('options.sheet')} />
          <ChipRow wraps>
            {list?.sheets?.map((sheet) => (
              <Chip
                key={sheet}
                label={sheet}
                selected={sheet === (options.sheet ?? list.sheet)}
                onPress={() => onChange({ sheet })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {(!list || !!encoding) && (
        <>
          <SectionLabel label={t('options.encoding')} />
          <Text variant="caption" color="textSecondary">
            {t('options.encodingHint')}
          </Text>
          <ChipRow wraps>
            {Object.entries(ENCODING_NAMES).map(([label, name]) => (
              <Chip
                key={label}
                label={name}
                selected={label === encoding}
                onPress={() => onChange({ encoding: label })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {list?.columns.map(
        ({ samples }, index) =>
          samples.length > 0 && (
            <Card key={index} role="group" aria-label={t('options.column', { number: index + 1 })}>
              <SectionLabel label={t('options.column', { number: index + 1 })} />
              <Text variant="bodyStrong" numberOfLines={2}>
                {samples.join(' · ')}
              </Text>
              <ChipRow wraps>
                {ROLES.map((role) => (
                  <Chip
                    key={role}
                    label={t(`options.roles.${role}`)}
                    selected={roles[index] === role}
                    onPress={() => assignRole(index, role)}
                  />
                ))}
              </ChipRow>
            </Card>
          ),
      )}
    </Sheet>
  );
}
