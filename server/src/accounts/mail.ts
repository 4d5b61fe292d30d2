import type { Settings } from '../settings';

export type SendLink = (email: string, link: string) => void | Promise<void>;

export const LINK_MINUTES = 10;

const SMTP_WAIT_MS = 10_000;

const letter = (link: string) => `Hola:

Abre este enlace para entrar en Mi Plan:

${link}

Sirve una sola vez y caduca en ${LINK_MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.
`;

export function smtpSender({ smtpUrl, mailFrom, publicUrl = 'http://localhost' }: Settings): SendLink | undefined {
  if (!smtpUrl) return undefined;
  const from = mailFrom ?? `Mi Plan <no-reply@${new URL(publicUrl).hostname}>`;
  const waits = { connectionTimeout: SMTP_WAIT_MS, greetingTimeout: SMTP_WAIT_MS, socketTimeout: SMTP_WAIT_MS };
  return async (address, link) => {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url: smtpUrl, ...waits }).sendMail({
      from,
      to: { name: '', address },
      subject: 'Tu enlace para entrar en Mi Plan',
      text: letter(link),
    });
  };
}
