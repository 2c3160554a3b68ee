import type {Mail} from './mailer';

// A stranger can have these sent to anyone, so they quote nothing that was typed.
// Short ASCII lines travel unencoded, which keeps an .eml file readable as it is.

export const CODE_MINUTES = 30;

const codeLines = (code: string): string => `

    ${code}

It works once, within ${CODE_MINUTES} minutes.
If you did not ask for it, ignore this message.
`;

export const confirmationMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Confirm your address for Geyser Activity Tracker',
  text: `Enter this code in the app to confirm your address:${codeLines(code)}`,
});

export const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Reset your Geyser Activity Tracker password',
  text: `Enter this code in the app to choose a new password:${codeLines(code)}`,
});

export const accountExistsMail = (to: string): Mail => ({
  to,
  subject: 'You already have a Geyser Activity Tracker account',
  text: `Someone tried to sign up with this address, which has an account.

If it was you, sign in, or reset your password on the sign-in screen.
If not, ignore this message. Your account has not changed.
`,
});
