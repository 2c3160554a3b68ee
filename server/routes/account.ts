import {z} from 'zod';

import {
  doneSchema,
  idListSchema,
  ownEntriesSchema,
  ownReactionsSchema,
  userSchema,
} from '../../models/account';
import {eraseAccount} from '../accounts/erasure';
import type {Backend} from '../backend';
import {type Api, ERRORS, NEEDS_TOKEN, OK, requireUser} from '../http/api';
import {
  findMissing,
  OWN_ENTRIES_CURSOR,
  readOwnEntries,
} from '../reading/ownEntries';
import {reactionsBy} from '../reading/rows';

const described = <Answer extends z.ZodType>(
  summary: string,
  answer: Answer,
) => ({summary, security: NEEDS_TOKEN, response: {200: answer, ...ERRORS}});

export function addAccountRoutes(api: Api, {store}: Backend): void {
  api.get(
    '/account',
    {schema: described('The signed-in user', userSchema)},
    request => requireUser(store, request),
  );

  api.delete(
    '/account',
    {schema: described('Erase the account and all that it wrote', doneSchema)},
    async request => {
      const user = await requireUser(store, request);
      await store.commit(commit => eraseAccount(commit, user));
      return OK;
    },
  );

  api.get(
    '/account/entries',
    {
      schema: {
        ...described("The user's entries, newest first", ownEntriesSchema),
        querystring: z.object({
          after: z.string().regex(OWN_ENTRIES_CURSOR).optional(),
        }),
      },
    },
    async request => {
      const {id} = await requireUser(store, request);
      return readOwnEntries(store.db, id, request.query.after);
    },
  );

  api.post(
    '/account/entries/missing',
    {
      schema: {
        ...described('Which of these entries the server lacks', idListSchema),
        body: idListSchema,
      },
    },
    async request => {
      await requireUser(store, request);
      return {ids: await findMissing(store.db, request.body.ids)};
    },
  );

  api.get(
    '/account/reactions',
    {
      schema: described(
        "The user's confirmations and flags",
        ownReactionsSchema,
      ),
    },
    async request => {
      const {id} = await requireUser(store, request);
      return {reactions: await reactionsBy(store.db, id).execute()};
    },
  );
}
