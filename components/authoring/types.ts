import type { ReactNode } from 'react';

export interface StartingPointProps {
  classId: string;
  /** The control that switches between starting points. */
  switcher: ReactNode;
  onCreated: (assignmentId: string) => void;
}
