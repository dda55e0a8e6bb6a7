import type { Refusal } from './sync-state';

import { ApiError, translateError } from '@/services/api/errors';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';

export function translateRefusal({ error }: Refusal): string {
  return translateError(new ApiError(error.status, error));
}

export function showRefusalToast(refusal: Refusal): void {
  const title = i18n.t('refused.notSent', { ns: 'homework', title: refusal.title });
  showToast(`${title}\n${translateRefusal(refusal)}`, 'danger');
}
