import {Argument, type Command} from 'commander';

import type {Comment} from '../../models/entry';
import {curate, type CurationAction} from '../curation/actions';
import {
  entriesToReview,
  latestComments,
  readReview,
  type Review,
  REVIEW_LISTS,
} from '../curation/review';
import type {Db} from '../database/tables';
import {limitOption} from './options';
import {parkMoment, print, quoted} from './terminal';
import {withExistingStore} from './withStore';

const ACTIONS: Record<
  CurationAction,
  {target: string; help: string; done: string}
> = {
  hide: {
    target: '<entry>',
    help: "hide an entry's text, links and comments, and stop counting it",
    done: 'Hid the entry.',
  },
  restore: {
    target: '<entry>',
    help: 'make a flagged or hidden entry active, and mark its flags as reviewed',
    done: 'Restored the entry.',
  },
  'remove-comment': {
    target: '<comment>',
    help: 'delete a comment for good',
    done: 'Removed the comment.',
  },
  suspend: {
    target: '<account>',
    help: 'sign an account out and keep it out; takes its id or email address',
    done: 'Suspended the account.',
  },
  unsuspend: {
    target: '<account>',
    help: 'let a suspended account sign in again',
    done: 'Lifted the suspension.',
  },
};

function printComment({id, time, authorName, authorId, text}: Comment): void {
  print(`Comment ${id}, ${parkMoment(time)}, by ${authorName} (${authorId})`);
  print(quoted(text));
}

function printReview({entry, flags, comments}: Review): void {
  const {id, status, geyserId, time, authorId, authorName} = entry;
  print(`Entry ${id} (${status})`);
  print(
    `${geyserId}, ${entry.type ?? entry.kind}, ${parkMoment(time)} park time`,
  );
  print(authorId ? `By ${authorName} (${authorId})` : 'Imported');
  for (const text of [entry.text, entry.attachments]) {
    if (text) {
      print(quoted(text));
    }
  }
  for (const {fullName, reason, isReviewed} of flags) {
    print(`${isReviewed ? 'Reviewed flag' : 'Flag'} by ${fullName}`);
    print(quoted(reason ?? ''));
  }
  comments.forEach(printComment);
  print('');
}

async function printLog(db: Db, limit: number): Promise<void> {
  const rows = await db
    .selectFrom('curation')
    .selectAll()
    .orderBy('stamp', 'desc')
    .limit(limit)
    .execute();
  for (const {stamp, action, target, note} of rows) {
    print(`${parkMoment(stamp)} ${action} ${target}`);
    if (note) {
      print(quoted(note));
    }
  }
}

export function addCurateCommand(program: Command): void {
  const parent = program
    .command('curate')
    .description(
      'review flagged entries, remove comments and suspend accounts',
    );
  const reading = (work: (db: Db) => Promise<void>): Promise<void> =>
    withExistingStore(parent, store => store.read(work));

  parent
    .command('list', {isDefault: true})
    .description('list entries with their flags, newest first')
    .addArgument(
      new Argument('[which]').choices(REVIEW_LISTS).default('flagged'),
    )
    .addOption(limitOption())
    .action((which: (typeof REVIEW_LISTS)[number], {limit}: {limit: number}) =>
      reading(async db => {
        const ids = await entriesToReview(db, which, limit + 1);
        for (const id of ids.slice(0, limit)) {
          printReview(await readReview(db, id));
        }
        if (ids.length === 0) {
          print(`No ${which} entries.`);
        } else if (ids.length > limit) {
          print('There are more. Raise --limit to see them.');
        }
      }),
    );

  parent
    .command('show <entry>')
    .description('show any entry with its flags and comments')
    .action((id: string) =>
      reading(async db => printReview(await readReview(db, id.toLowerCase()))),
    );

  parent
    .command('comments')
    .description('list the latest comments')
    .addOption(limitOption())
    .action(({limit}: {limit: number}) =>
      reading(async db =>
        (await latestComments(db, limit)).forEach(printComment),
      ),
    );

  for (const action of Object.keys(ACTIONS) as CurationAction[]) {
    const {target, help, done} = ACTIONS[action];
    parent
      .command(`${action} ${target}`)
      .description(help)
      .option('--note <text>', 'why, for the record')
      .action(async (id: string, {note}: {note?: string}) => {
        await withExistingStore(parent, store =>
          curate(store, action, id, note),
        );
        print(done);
      });
  }

  parent
    .command('log')
    .description('list what curators have done, newest first')
    .addOption(limitOption())
    .action(({limit}: {limit: number}) => reading(db => printLog(db, limit)));
}
