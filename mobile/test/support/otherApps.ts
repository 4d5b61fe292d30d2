/** The system's file picker, share sheet and viewers. The fakes in `__mocks__` read and write it. */
export const otherApps = {
  /** What the file picker gives next. */
  document: null as { uri: string; name: string; mimeType?: string } | null,
  /** The files that were handed to a viewer. */
  viewed: [] as { uri: string; mime: string }[],
};
