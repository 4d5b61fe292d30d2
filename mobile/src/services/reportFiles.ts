import type { Day } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import type { Report, ReportType } from '@miplan/domain/records';
import { pickDocument, type OutsideFile } from '@/device/documentPicker';
import { files } from '@/device/files';
import { sizeOfFile } from '@/device/fileSize';
import { viewFile } from '@/device/fileViewer';
import { shrinkPhoto } from '@/device/photos';
import { outboxStore, uploadAt } from '@/stores/outbox';
import { reportDraftStore, type FileFault, type ReportFile } from '@/stores/reportDraft';
import { localCopy } from './pictures';
import { discardWrite, submit, submitWithFile } from './submit';

type Checked = ReportFile | FileFault;

async function measured(file: Omit<ReportFile, 'sizeBytes'>): Promise<Checked> {
  const sizeBytes = await sizeOfFile(file.uri);
  if (!sizeBytes) return { kind: 'cannotRead' };
  return sizeBytes > LIMITS.uploadBytes ? { kind: 'tooLarge', sizeBytes } : { ...file, sizeBytes };
}

// Apps often share a file with no type of its own, so its name counts too. The server judges it by its content.
async function checked({ uri, name, mime }: OutsideFile): Promise<Checked> {
  if (mime === 'application/pdf' || /\.pdf$/i.test(name)) return measured({ uri, name, mime: 'application/pdf' });
  if (!mime.startsWith('image/') && !/\.(jpe?g|png|webp|hei[cf])$/i.test(name)) return { kind: 'wrongType' };
  const picture = await shrinkPhoto(uri, LIMITS.reportEdgePx);
  if (picture.outcome === 'picked') return measured({ uri: picture.uri, name, mime: 'image/jpeg' });
  return { kind: picture.outcome === 'tooManyPixels' ? 'tooManyPixels' : 'unreadable' };
}

async function putInDraft(checking: Promise<Checked>) {
  reportDraftStore.setState({ file: null, fault: null, isReading: true });
  const result = await checking.catch((): Checked => ({ kind: 'cannotRead' }));
  // The form was closed meanwhile.
  if (!reportDraftStore.getState().isReading) return;
  reportDraftStore.setState({ isReading: false, ...('kind' in result ? { fault: result } : { file: result }) });
}

export const draftOutsideFile = (file: OutsideFile) => putInDraft(checked(file));

/** Takes a picture that is already a JPEG of a report's size. */
export const draftPhoto = (uri: string) => putInDraft(measured({ uri, name: '', mime: 'image/jpeg' }));

export async function draftPickedDocument() {
  try {
    const file = await pickDocument();
    if (file) await draftOutsideFile(file);
  } catch {
    reportDraftStore.setState({ fault: { kind: 'cannotRead' } });
  }
}

export const queueReport = ({ uri, mime }: ReportFile, facts: { type: ReportType; date: Day }) =>
  submitWithFile({ uri, mime, purpose: 'report' }, (filePath, sizeBytes) => ({
    kind: 'report',
    body: { ...facts, filePath },
    mime,
    sizeBytes,
  }));

/** A report that the server cannot have yet is let go of; any other is removed there too. */
export async function removeReport({ id, filePath }: Report) {
  const outbox = outboxStore.getState();
  const entry = outbox.writes.find(({ write }) => write.body.clientId === id);
  if (entry && (entry.refusal || uploadAt(outbox, filePath))) await discardWrite(entry.write);
  else await submit({ kind: 'reportRemoval', body: { reportId: id } });
  await files.remove(filePath);
}

export async function openReport({ filePath, mime, date }: Report): Promise<'opened' | 'unreachable' | 'noViewer'> {
  const uri = await localCopy(filePath);
  if (!uri) return 'unreachable';
  return viewFile(uri, { name: `informe-${date}.${mime.split('/')[1]}`, mime }).then(
    () => 'opened',
    () => 'noViewer',
  );
}
