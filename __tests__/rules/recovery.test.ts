import type {Write} from '../../models/writes';
import {recoveryOf} from '../../rules/recovery';

const edit = {op: 'edit'} as Write;
const comment = {op: 'comment'} as Write;
const reaction = (kind: string) => ({op: 'react', body: {kind}}) as Write;

it.each([
  [edit, 'entry_changed', 'clash'],
  [edit, 'entry_deleted', 'recreate'],
  [edit, 'time_too_old', 'mend'],
  [edit, 'entry_hidden', 'final'],
  [comment, 'entry_deleted', 'final'],
  [comment, 'a_code_from_a_later_server', 'mend'],
  [reaction('flag'), 'reason_too_long', 'mend'],
  [reaction('confirm'), 'malformed', 'resend'],
  [{op: 'delete'} as Write, 'malformed', 'resend'],
])('%j refused with %s: %s', (write, code, recovery) => {
  expect(recoveryOf(write, code)).toBe(recovery);
});
