import {setTimeout as pause} from 'node:timers/promises';

import type {Instant} from '../../models/time';
import {checkEmail} from '../../rules/accountValidation';
import type {Backend} from '../backend';
import type {Db} from '../database/tables';
import type {Mail} from '../mail/mailer';
import {refuseIfBroken} from '../refusal';
import {type Attempt, limitAttempts} from './attempts';

export const mailAttempts = (email: string, network: string): Attempt[] => [
  {kind: 'networkMail', subject: network},
  {kind: 'mail', subject: email},
];

/** Whether it went out. Only the fault's codes are logged, as its message can name the recipient. */
export async function deliver(
  {mailer, log}: Backend,
  mail: Mail,
): Promise<boolean> {
  try {
    await mailer.send(mail);
    return true;
  } catch (fault) {
    const {code, responseCode} = fault as {
      code?: string;
      responseCode?: number;
    };
    log(
      `Mail was not sent (${[code ?? 'unknown fault', responseCode].join(' ').trim()}). Check SMTP_URL and MAIL_FROM.`,
    );
    return false;
  }
}

/** Mails what `compose` gives, if anything. Neither the answer nor its timing says which. */
export async function mailDiscreetly(
  backend: Backend,
  email: string,
  network: string,
  compose: (db: Db, now: Instant) => Promise<Mail | undefined>,
): Promise<void> {
  refuseIfBroken(checkEmail(email));
  const {store} = backend;
  await limitAttempts(backend, mailAttempts(email, network));
  const cover = pause(backend.mailCoverMs);
  const mail = await store.write(db => compose(db, store.now()));
  if (mail) {
    void deliver(backend, mail);
  }
  await cover;
}
