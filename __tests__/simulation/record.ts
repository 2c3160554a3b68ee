import type {EntryFields, ReactionKind} from '../../models/entry';

/** Who did something, and on which phone. */
export interface Actor {
  phone: number;
  userId: string;
}

/** One saved content of an entry. Its text is unique, so it can be recognised anywhere. */
export interface Version extends Actor {
  fields: EntryFields;
  /** What the user had on screen when they edited. Null for the first. */
  parent: Version | null;
  /** By the true clock it was over 5 minutes ahead, so the server may refuse it. */
  wasInFuture: boolean;
}

export interface RecordedEntry {
  id: string;
  authorId: string;
  versions: Version[];
  comments: (Actor & {id: string; text: string})[];
  reactions: (Actor & {kind: ReactionKind})[];
  deletions: Actor[];
}

/** What users did, noted down without asking the app or the server. */
export class UserRecord {
  readonly entries = new Map<string, RecordedEntry>();
  readonly feedback: string[] = [];
  private texts = 0;

  newText() {
    return `text ${++this.texts}`;
  }

  created(id: string, version: Omit<Version, 'parent'>) {
    this.entries.set(id, {
      id,
      authorId: version.userId,
      versions: [{...version, parent: null}],
      comments: [],
      reactions: [],
      deletions: [],
    });
  }

  entry(id: string) {
    const entry = this.entries.get(id);
    if (!entry) {
      throw new Error(`Nobody made the entry ${id}`);
    }
    return entry;
  }

  version(id: string, text: string | null) {
    const version = this.entry(id).versions.find(
      ({fields}) => fields.text === text,
    );
    if (!version) {
      throw new Error(`Nobody wrote "${text}" in the entry ${id}`);
    }
    return version;
  }
}

/** The version and all that it was built on. */
export const lineageOf = (version: Version | null): Version[] =>
  version ? [version, ...lineageOf(version.parent)] : [];
