import { AccessibilityInfo } from 'react-native';

import { translateError } from '@/services/api/errors';
import { createStore } from '@/utils/store';

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'warning' | 'danger';
}

export const toastStore = createStore<Toast | null>(null);

/** Replaces the toast on screen, if there is one. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  toastStore.set({ message, tone });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), 'danger');
}
