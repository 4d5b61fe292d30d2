import { changesReply } from '@miplan/domain/changes';
import { reportRecord } from '@miplan/domain/records';
import { reportWrite, type ReportWrite } from '@miplan/domain/writes';
import { desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import { files, reports } from '../db/careTables';
import { matching, recordReader, saveRecords } from '../db/records';
import { idParams, readId, type Api } from '../http/api';
import { notFound } from '../http/refusals';
import type { Services } from '../services';
import { writeRoute, type WriteKind } from '../sync/patientWrites';
import { takeTurn } from '../sync/turns';
import { discardFiles, emptyTrash, isAttached, ownFile } from './ownership';

export const readReports = recordReader(reports, eq(reports.removed, false), desc(reports.date), desc(reports.rev));

const readReport = recordReader(reports, matching(reports.id));

const reporting: WriteKind<ReportWrite> = {
  summary: 'File an upload as a report',
  body: reportWrite,
  current: async (db, careLinkId, { clientId }) => ({ reports: await readReport(db, careLinkId, { id: clientId }) }),
  async apply(turn, { write: { clientId: id, type, date, filePath } }) {
    const { mime, sizeBytes } = await ownFile(turn, filePath);
    return {
      reports: await saveRecords(turn, reports, [{ id, type, date, filePath, mime, sizeBytes, removed: false }]),
    };
  },
};

const reportsReply = z.object({ reports: z.array(z.extend(reportRecord, { patientId: z.string() })) });

export function reportRoutes(api: Api, services: Services): void {
  writeRoute(api, services, 'POST', '/reports', reporting);

  api.get(
    '/reports',
    { schema: { summary: 'The reports, newest first', response: { 200: reportsReply } } },
    async ({ patient }) => {
      const rows = await readReports(services.database.db, patient.careLink.id);
      return { reports: rows.map((report) => ({ ...report, patientId: patient.user.id })) };
    },
  );

  api.delete(
    '/reports/:id',
    {
      schema: {
        summary: 'Remove a report and its file',
        params: idParams,
        response: { 200: z.pick(changesReply, { reports: true }) },
      },
    },
    async ({ patient, params }) => {
      const removed = await takeTurn(services, patient.careLink.id, async (turn) => {
        const [report] = await readReport(turn.tx, turn.careLinkId, { id: readId(params.id) ?? null });
        if (!report) throw notFound('report');
        if (report.removed) return [report];
        const saved = await saveRecords(turn, reports, [{ ...report, removed: true }]);
        await discardFiles(turn.tx, sql`${files.path} = ${report.filePath} and not ${isAttached}`);
        return saved;
      });
      await emptyTrash(services);
      return { reports: removed };
    },
  );
}
