import { create } from 'zustand';

export interface ReportFile {
  uri: string;
  /** Empty for a photo, which has no name that the patient knows. */
  name: string;
  mime: 'application/pdf' | 'image/jpeg';
  sizeBytes: number;
}

export type FileFault =
  | { kind: 'tooLarge'; sizeBytes: number }
  | { kind: 'missing' | 'wrongType' | 'cannotRead' | 'unreadable' | 'tooManyPixels' };

interface ReportDraft {
  file: ReportFile | null;
  /** Why the latest file was not taken. */
  fault: FileFault | null;
  isReading: boolean;
}

/** The upload form's file. It lives outside the form, since another app can hand it over before the form is open. */
export const reportDraftStore = create<ReportDraft>(() => ({ file: null, fault: null, isReading: false }));

export const clearReportDraft = () => reportDraftStore.setState(reportDraftStore.getInitialState());
