import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/contexts/device-context';
import type { PermissionName, PermissionStatus } from '@/services/device/types';

/** `status` is undefined until it is read, and is read again on return from the Settings app. */
export function usePermission(name: PermissionName) {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function refreshStatus() {
      const current = await permissions.getStatus(name);
      // After one refusal Android would still prompt, but the screen must keep showing the refusal.
      setStatus((previous) =>
        previous === 'denied' && current === 'undetermined' ? previous : current,
      );
    }
    void refreshStatus();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshStatus();
    });
    return () => subscription.remove();
  }, [name, permissions]);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return { status, request, openSettings: permissions.openSettings };
}
