import { useTranslation } from 'react-i18next';

import type { Exercise } from './types';

import { Badge } from '@/components/ui/badge';

export const SKILL_ICONS = {
  listen: 'headset',
  speak: 'mic',
  read: 'book',
  write: 'pencil',
} as const;

export function SkillBadge({ skill }: { skill: Exercise['skill'] }) {
  const { t } = useTranslation();
  return <Badge label={t(`skills.${skill}`)} isUppercase icon={SKILL_ICONS[skill]} />;
}
