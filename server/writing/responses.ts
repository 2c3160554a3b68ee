import type {User} from '../../models/account';
import {commentSchema, reactionSchema} from '../../models/entry';
import {wholeSecond} from '../../models/time';
import type {NewComment, NewReaction} from '../../models/writes';
import {
  checkComment,
  checkReaction,
  LIMITS,
  reactionObstacle,
} from '../../rules/validation';
import type {Commit} from '../database/commit';
import {insertComments, insertReactions} from '../database/entries';
import {reactionsBy} from '../reading/rows';
import {refusal, refuseIfBroken} from '../refusal';
import {requireEntry} from './entries';
import {resultOf, type WriteResult} from './result';

export async function addComment(
  commit: Commit,
  user: User,
  entryId: string,
  body: NewComment,
): Promise<WriteResult> {
  const {db, now} = commit;
  const entry = await requireEntry(db, entryId);
  const text = body.text.trim();
  const earlier = await db
    .selectFrom('comments')
    .selectAll()
    .where('id', '=', body.id)
    .executeTakeFirst();
  if (earlier) {
    if (
      earlier.authorId !== user.id ||
      earlier.entryId !== entryId ||
      earlier.text !== text
    ) {
      throw refusal(409, 'id_taken', 'id');
    }
    return resultOf(200, commentSchema, earlier);
  }
  if (entry.status === 'hidden') {
    throw refusal(422, 'entry_hidden');
  }
  refuseIfBroken(checkComment(body.text));
  if (entry.commentCount >= LIMITS.commentsPerEntry) {
    throw refusal(422, 'too_many_comments');
  }
  const comment = {
    id: body.id,
    entryId,
    authorId: user.id,
    authorName: user.fullName,
    text,
    time: wholeSecond(Math.min(body.time ?? now, now)),
  };
  await insertComments(commit, [comment]);
  return resultOf(201, commentSchema, comment);
}

export async function addReaction(
  commit: Commit,
  user: User,
  entryId: string,
  body: NewReaction,
): Promise<WriteResult> {
  const entry = await requireEntry(commit.db, entryId);
  const earlier = await reactionsBy(commit.db, user.id)
    .where('entryId', '=', entryId)
    .executeTakeFirst();
  if (earlier?.kind === body.kind) {
    return resultOf(200, reactionSchema, earlier);
  }
  const obstacle = reactionObstacle(entry, user.id, Boolean(earlier));
  if (obstacle) {
    throw refusal(422, obstacle);
  }
  refuseIfBroken(checkReaction(body));
  const reaction = {
    entryId,
    userId: user.id,
    kind: body.kind,
    reason: (body.kind === 'flag' && body.reason?.trim()) || null,
  };
  await insertReactions(commit, [reaction]);
  return resultOf(201, reactionSchema, reaction);
}
