import type {Span} from '../../models/time';
import {joinSpans, withoutSpan} from '../../rules/spans';
import type {Sql} from './sql';

const ALL_GEYSERS = '';

/** Exactly which time the mirror holds in full: for all geysers, and further for single ones. */
export class Holdings {
  private readonly spans: Map<string, Span[]>;

  private constructor(rows: [string, Span[]][]) {
    this.spans = new Map(rows);
  }

  static async read(sql: Sql): Promise<Holdings> {
    return new Holdings(
      await sql.list(
        'SELECT json_group_array(json_array(geyser_id, json(spans))) FROM holdings',
      ),
    );
  }

  /** What is held for this geyser or, without one, for all of them. */
  of(geyserId = ALL_GEYSERS): Span[] {
    return joinSpans([...this.own(ALL_GEYSERS), ...this.own(geyserId)]);
  }

  /** What is held for at least one geyser. */
  ofAny(): Span[] {
    return joinSpans([...this.spans.values()].flat());
  }

  add(span: Span, geyserIds?: readonly string[]): void {
    if (!geyserIds) {
      this.remove(span);
    }
    for (const id of geyserIds ?? [ALL_GEYSERS]) {
      this.spans.set(id, joinSpans([...this.own(id), span]));
    }
  }

  remove(span: Span): void {
    for (const [id, spans] of this.spans) {
      this.spans.set(id, withoutSpan(spans, span));
    }
  }

  async write(sql: Sql): Promise<void> {
    await sql.run('DELETE FROM holdings');
    await sql.run(
      'INSERT INTO holdings SELECT value ->> 0, value -> 1 FROM json_each(?)',
      JSON.stringify([...this.spans].filter(([, spans]) => spans.length > 0)),
    );
  }

  private own(id: string): Span[] {
    return this.spans.get(id) ?? [];
  }
}
