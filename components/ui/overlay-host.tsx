import { useEffect, useId } from 'react';

import { useOverlayState } from '@/contexts/overlay-context';

import { ActionSheet } from './action-sheet';
import { ConfirmDialog } from './dialog';
import { ToastView } from './toast';

/**
 * Draws the toast, the confirmation dialog and the action sheet. The root and each open Sheet mount
 * one, and only the innermost draws: iOS presents a modal only from the modal that is on top.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }) {
  const { overlay, setOverlay, hostIds, setHostIds } = useOverlayState();
  const hostId = useId();
  useEffect(() => {
    setHostIds((ids) => (isRoot ? [hostId, ...ids] : [...ids, hostId]));
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, isRoot, setHostIds]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      <ToastView />
      {overlay?.kind === 'confirm' && (
        <ConfirmDialog
          {...overlay.options}
          onAnswer={(isConfirmed) => {
            setOverlay(null);
            overlay.resolve(isConfirmed);
          }}
        />
      )}
      {overlay?.kind === 'actionSheet' && (
        <ActionSheet {...overlay.options} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}
