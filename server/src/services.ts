import type { SendLink } from './accounts/mail';
import type { Database } from './db/database';
import type { FileStore } from './files/store';

/** What the routes work with. */
export interface Services {
  database: Database;
  store: FileStore;
  /** Where uploads wait while they are checked. */
  incomingDir: string;
  /** The folder that lists the deleted accounts. */
  deletionLog: string;
  /** Absent when the server cannot send mail. */
  sendLink: SendLink | undefined;
  adminToken: string;
  demo: boolean;
  publicUrl(): string;
  now(): number;
}
