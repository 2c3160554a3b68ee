import {randomBytes} from 'node:crypto';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {createTransport} from 'nodemailer';

import {SECOND} from '../../models/time';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}

/** Saves each message as a plain-text `.eml` file. The names sort by time. */
export function folderMailer(folder: string, from: string): Mailer {
  const composer = createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  });
  return {
    async send(mail) {
      const {message} = await composer.sendMail({...mail, from});
      const time = new Date().toISOString().replaceAll(':', '-');
      const file = join(folder, `${time}-${randomBytes(3).toString('hex')}`);
      await mkdir(folder, {recursive: true, mode: 0o700});
      await writeFile(file, message, {mode: 0o600});
      await rename(file, `${file}.eml`);
    },
  };
}
