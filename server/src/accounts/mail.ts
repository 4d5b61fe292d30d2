import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import { faultRefusal, Refusal } from '../http/refusals';
import type { Settings } from '../settings';

export type SendLink = (email: string, link: string) => void | Promise<void>;

export const LINK_MINUTES = 10;

const SMTP_WAIT_MS = 10_000;

const letter = (link: string) => `Hola:

Abre este enlace para entrar en Mi Plan:

${link}

Sirve una sola vez y caduca en ${LINK_MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.
`;

/** The mail server's own words can name the address, so only their codes reach the log. */
function refuseUnsent({ code, command, responseCode = 0 }: SMTPError): never {
  if (command === 'RCPT TO' && responseCode >= 500) {
    throw faultRefusal('invalid_input', [{ place: 'email', message: 'is refused by the mail server' }]);
  }
  const cause = new Error(`SMTP_URL took no mail: ${code} at ${command}, reply ${responseCode}`);
  throw Object.assign(new Refusal('unavailable', 'The mail could not be sent; try again soon'), { cause });
}

export function smtpSender({ smtpUrl, mailFrom, publicUrl = 'http://localhost' }: Settings): SendLink | undefined {
  if (!smtpUrl) return undefined;
  const from = mailFrom ?? `Mi Plan <no-reply@${new URL(publicUrl).hostname}>`;
  const waits = { connectionTimeout: SMTP_WAIT_MS, greetingTimeout: SMTP_WAIT_MS, socketTimeout: SMTP_WAIT_MS };
  return async (address, link) => {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: smtpUrl, ...waits })
      .sendMail({
        from,
        to: { name: '', address },
        subject: 'Tu enlace para entrar en Mi Plan',
        text: letter(link),
      })
      .catch(refuseUnsent);
  };
}
