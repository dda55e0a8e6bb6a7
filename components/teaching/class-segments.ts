import type { ComponentType, ReactNode } from 'react';

import {
  ClassInsights,
  ExportGradebookButton,
  MakeHomeworkButton,
} from '@/components/insights/class-insights';
import type { Schemas } from '@/services/api/client';

import { ClassAssignments, NewAssignmentButton } from './class-assignments';
import { ClassRoster } from './class-roster';

export interface ClassSegmentProps {
  classroom: Schemas['Class'];
  /** The join code and the segmented control, to be scrolled with the content. */
  header: ReactNode;
}

interface ClassSegment {
  /** Fills the screen and scrolls by itself. */
  Content: ComponentType<ClassSegmentProps>;
  /** The pinned primary action, shown while the class is open. */
  Footer?: ComponentType<{ classroom: Schemas['Class'] }>;
  /** Replaces the class menu in the screen header. */
  HeaderAction?: ComponentType<{ classroom: Schemas['Class'] }>;
}

const SEGMENTS = {
  assignments: { Content: ClassAssignments, Footer: NewAssignmentButton },
  students: { Content: ClassRoster },
  insights: {
    Content: ClassInsights,
    Footer: MakeHomeworkButton,
    HeaderAction: ExportGradebookButton,
  },
};

export type ClassSegmentName = keyof typeof SEGMENTS;

/** The segments of Class detail, in order. Each is labelled by `segments.NAME` in the teaching namespace. */
export const CLASS_SEGMENTS: Record<ClassSegmentName, ClassSegment> = SEGMENTS;
