import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export const CODE_MINUTES = 10;

export type Mailer = (email: string, code: string) => Promise<void>;

/** Sends codes over the operator's SMTP server. A sandbox without one prints them. */
export function createMailer({ smtp, sandbox }: Config): Mailer | null {
  if (!smtp)
    return sandbox ? async (email, code) => console.log(`Test sign-in code for ${email}: ${code}`) : null;
  const transport = createTransport(smtp.url);
  return async (address, code) => {
    await transport.sendMail({
      from: smtp.from,
      to: { name: '', address },
      subject: `${sandbox ? '[Test] ' : ''}Your Job Documentation sign-in code`,
      text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
    });
  };
}
