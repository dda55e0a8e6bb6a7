import type { Refusal } from './sync-state';

import { ApiError, translateError } from '@/services/api/errors';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';

export function translateRefusal({ error }: Refusal): string {
  return translateError(new ApiError(error.status, error));
}

export function showRefusalToast(refusal: Refusal): void {
  const reason = translateRefusal(refusal);
  showToast(i18n.t('refused.toast', { ns: 'homework', reason }), 'danger');
}
