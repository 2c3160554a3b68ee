import {z} from 'zod';

import type {ResetPassword, SignIn, SignUp, Verify} from '../models/account';
import type {Problem} from '../models/problem';
import {firstProblem, hasControl, isLongerThan} from './validation';

const emailSchema = z.email().max(254);

export const checkEmail = (email: string): Problem[] =>
  firstProblem('email', {
    email_invalid: !emailSchema.safeParse(email.trim()).success,
  });

const checkNewPassword = (password: string): Problem[] =>
  firstProblem('password', {
    password_length: password.length < 8 || isLongerThan(password, 200),
  });

export const checkSignUp = ({fullName, email, password}: SignUp): Problem[] => [
  ...firstProblem('fullName', {
    name_required: !/\p{L}/u.test(fullName),
    name_too_long: isLongerThan(fullName.trim(), 100),
    text_has_control: hasControl(fullName) || /[\t\n\r]/.test(fullName.trim()),
  }),
  ...checkEmail(email),
  ...checkNewPassword(password),
];

export const checkSignIn = ({email, password}: SignIn): Problem[] => [
  ...checkEmail(email),
  ...firstProblem('password', {password_required: !password}),
];

export const checkVerify = ({email, code}: Verify): Problem[] => [
  ...checkEmail(email),
  ...firstProblem('code', {code_format: !/^\d{8}$/.test(code.trim())}),
];

export const checkResetPassword = (reset: ResetPassword): Problem[] => [
  ...checkVerify(reset),
  ...checkNewPassword(reset.password),
];
