import { useStore } from 'zustand';
import type { Report } from '@miplan/domain/records';
import { reportDraftStore } from '@/stores/reportDraft';
import { useRowsWithRefused } from './useOwnWrites';

const arrival = ({ rev }: Report) => rev || Number.MAX_SAFE_INTEGER;

/** Newest first, with those that wait and those that were refused. */
export function useReports(): Report[] {
  return useRowsWithRefused('reports')
    .filter(({ removed }) => !removed)
    .sort((a, b) => b.date.localeCompare(a.date) || arrival(b) - arrival(a));
}

export const useReportDraft = () => useStore(reportDraftStore);
