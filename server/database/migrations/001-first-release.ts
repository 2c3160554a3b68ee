/** Plain SQL that SQLite and PostgreSQL both accept. Times are milliseconds since 1970. */
export const firstRelease: string[] = [
  `create table site (
    id integer primary key check (id = 1),
    stamp bigint not null,
    epoch text not null,
    "isDemo" integer not null)`,
  `create table credits (text text not null primary key)`,

  `create table geysers (
    id text not null primary key,
    name text not null,
    area text not null,
    lat double precision not null,
    lon double precision not null,
    "hasNpsPrediction" integer not null,
    "isActive" integer not null,
    "updatedAt" bigint not null,
    stamp bigint not null)`,
  `create index geysers_by_stamp on geysers (stamp)`,

  `create table users (
    id text not null primary key,
    "fullName" text not null,
    email text not null unique,
    "passwordHash" text,
    "isSuspended" integer not null,
    "createdAt" bigint not null)`,

  `create table entries (
    id text not null primary key,
    "geyserId" text not null references geysers (id),
    kind text not null,
    time bigint not null,
    "uncertaintyMin" integer not null,
    type text,
    "durationSec" integer,
    text text,
    attachments text not null,
    "authorId" text references users (id),
    "authorName" text not null,
    status text not null,
    "confirmCount" integer not null,
    "flagCount" integer not null,
    "commentCount" integer not null,
    rev integer not null,
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    stamp bigint not null)`,
  `create index entries_by_time on entries (time)`,
  `create index entries_by_geyser on entries ("geyserId", time)`,
  // It holds all that /sync filters on, so that passing over a bulk import reads no rows.
  `create index entries_by_stamp on entries (stamp, time, rev, "authorId")`,
  `create index entries_by_author on entries ("authorId", time, id)
    where "authorId" is not null`,
  `create index entries_to_review on entries (status, time)
    where status <> 'active'`,

  `create table comments (
    id text not null primary key,
    "entryId" text not null references entries (id) on delete cascade,
    "authorId" text not null references users (id),
    "authorName" text not null,
    text text not null,
    time bigint not null)`,
  `create index comments_by_entry on comments ("entryId")`,
  `create index comments_by_author on comments ("authorId")`,

  `create table reactions (
    "entryId" text not null references entries (id) on delete cascade,
    "userId" text not null references users (id),
    kind text not null,
    reason text,
    time bigint not null,
    "isReviewed" integer not null,
    primary key ("entryId", "userId"))`,
  `create index reactions_by_user on reactions ("userId", "entryId")`,

  `create table predictions (
    "geyserId" text not null references geysers (id),
    "windowStart" bigint not null,
    centre bigint not null,
    "windowEnd" bigint not null,
    "computedAt" bigint not null,
    "basisCount" integer not null,
    stamp bigint not null,
    primary key ("geyserId", centre))`,
  `create index predictions_by_centre on predictions (centre)`,
  `create index predictions_by_end on predictions ("windowEnd")`,
  `create index predictions_by_stamp on predictions (stamp)`,

  `create table tombstones (
    id text not null,
    kind text not null,
    stamp bigint not null,
    primary key (id, kind))`,
  `create index tombstones_by_stamp on tombstones (stamp)`,

  `create table receipts (
    owner text not null,
    key text not null,
    fingerprint text not null,
    status integer not null,
    answer text not null,
    "createdAt" bigint not null,
    primary key (owner, key))`,
  `create index receipts_by_age on receipts ("createdAt")`,

  `create table sessions (
    "tokenHash" text not null primary key,
    "userId" text not null references users (id) on delete cascade,
    "expiresAt" bigint not null)`,
  `create index sessions_by_user on sessions ("userId")`,

  `create table "signUps" (
    email text not null,
    "passwordHash" text not null,
    salt text not null,
    "fullName" text not null,
    "createdAt" bigint not null,
    primary key (email, "passwordHash"))`,

  `create table codes (
    email text not null,
    purpose text not null,
    "signUp" text not null,
    "codeHash" text not null,
    "expiresAt" bigint not null,
    primary key (email, purpose, "codeHash"))`,

  `create table attempts (
    subject text not null,
    kind text not null,
    count integer not null,
    "expiresAt" bigint not null,
    primary key (subject, kind))`,

  `create table curation (
    id text not null primary key,
    stamp bigint not null,
    action text not null,
    target text not null,
    note text)`,

  `create table feedback (
    id text not null primary key,
    "receivedAt" bigint not null,
    text text not null,
    "deviceInfo" text)`,
  `create table events (
    id text not null primary key,
    "receivedAt" bigint not null,
    body text not null)`,
  `create index events_by_age on events ("receivedAt")`,
  `create table crashes (
    id text not null primary key,
    "receivedAt" bigint not null,
    body text not null)`,
  `create index crashes_by_age on crashes ("receivedAt")`,
];
