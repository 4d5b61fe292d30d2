import { readInvitationCode } from '@miplan/domain/accounts';
import type { CareLinkSummary } from '@miplan/domain/proReplies';
import type { Api } from './api';
import { asProfessional } from './connection';
import { Problem } from './problem';
import { columns } from './terminal';

export const PATIENT_HELP = 'email, name, invitation code or the start of the id';

export const listCareLinks = async (api: Api) =>
  (await api.call<{ careLinks: CareLinkSummary[] }>('GET', '/pro/care-links')).careLinks;

export const nameOf = (link: CareLinkSummary) => link.patientEmail ?? `invitation ${link.invitationCode}`;

export const patientRow = (link: CareLinkSummary) => [
  link.id.slice(0, 8),
  link.patientName || '-',
  link.patientEmail ?? '-',
  link.invitationCode,
  link.state,
];

const folded = (text: string | null) =>
  (text ?? '')
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[\s(),]+/g, ' ')
    .trim();

export const isCurrent = ({ state }: CareLinkSummary) => state === 'active' || state === 'invited';

const SHORTEST_ID = 4;

/** Patients choose their own names, so a name never outranks an address, a code or an id. */
export function matchPatient(links: readonly CareLinkSummary[], typed: string): CareLinkSummary {
  const wanted = folded(typed);
  const isIdentified = (link: CareLinkSummary) =>
    link.patientEmail === typed.trim().toLowerCase() ||
    link.invitationCode === readInvitationCode(typed) ||
    (wanted.length >= SHORTEST_ID && link.id.startsWith(wanted));
  const isNamed = (link: CareLinkSummary) =>
    !wanted.includes('@') && wanted !== '' && ` ${folded(link.patientName)} `.includes(` ${wanted} `);

  const identified = links.filter(isIdentified);
  const matches = identified.length ? identified : links.filter(isNamed);
  const current = matches.filter(isCurrent);
  const [match, ...others] = current.length ? current : matches;
  if (!match) throw new Problem(`No patient matches "${typed}". "miplan patients" lists them.`);
  if (others.length === 0) return match;
  throw new Problem(
    `"${typed}" matches several patients. Give the id of one:`,
    columns([match, ...others].map(patientRow)),
  );
}

export async function pickPatient(typed: string) {
  const api = asProfessional();
  const link = matchPatient(await listCareLinks(api), typed);
  if (link.state === 'ended') throw new Problem(`The care link with ${nameOf(link)} has ended.`);
  return { api, link, path: `/pro/care-links/${link.id}` };
}

export type Picked = Awaited<ReturnType<typeof pickPatient>>;
