import {
  createContext,
  useContext,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

export interface ConfirmOptions {
  title: string;
  /** For a destructive action, names what is lost. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ActionSheetOptions {
  title?: string;
  actions: { label: string; onPress: () => void; isDestructive?: boolean }[];
}

export type Overlay =
  | { kind: 'confirm'; options: ConfirmOptions; resolve: (isConfirmed: boolean) => void }
  | { kind: 'actionSheet'; options: ActionSheetOptions };

interface OverlayState {
  overlay: Overlay | null;
  setOverlay: Dispatch<SetStateAction<Overlay | null>>;
  /** The mounted OverlayHost components, innermost last. */
  hostIds: string[];
  setHostIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<OverlayState | null>(null);

export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const state = useMemo(() => ({ overlay, setOverlay, hostIds, setHostIds }), [overlay, hostIds]);
  return <OverlayContext value={state}>{children}</OverlayContext>;
}

export function useOverlayState(): OverlayState {
  const state = useContext(OverlayContext);
  if (!state) throw new Error('useOverlayState requires an OverlayProvider ancestor');
  return state;
}
