import range from 'lodash/range';

import type {KeyValueStorage} from '@/types/services';

import {readJson, writeJson} from '../storage';
import type {Edit} from './edit';

const CURSOR_KEY = 'queueCursor';

/** Sequence numbers: `[start, firstUnsent)` is sent, `[firstUnsent, end)` is not. */
interface Cursor {
  start: number;
  firstUnsent: number;
  end: number;
}

const getEditKey = (sequenceNumber: number) => `queue/${sequenceNumber}`;

/**
 * An append-only log with one key per edit. Writing the cursor commits a
 * change, so each method is atomic. A sent edit stays until a pull reflects it.
 */
export class EditQueue {
  private cursor: Cursor;
  private edits: Edit[];

  constructor(private readonly storage: KeyValueStorage) {
    this.cursor = readJson<Cursor>(storage, CURSOR_KEY) ?? {
      start: 0,
      firstUnsent: 0,
      end: 0,
    };
    // An interrupted `removeSent` leaves the oldest keys missing.
    this.edits = range(this.cursor.start, this.cursor.end).flatMap(
      sequenceNumber =>
        readJson<Edit>(storage, getEditKey(sequenceNumber)) ?? [],
    );
  }

  getAll(): readonly Edit[] {
    return this.edits;
  }

  getUnsent(): Edit[] {
    return this.edits.slice(this.getSentCount());
  }

  getUnsentCount(): number {
    return this.cursor.end - this.cursor.firstUnsent;
  }

  getSentCount(): number {
    return this.edits.length - this.getUnsentCount();
  }

  /** Appends `newEdits` and marks the oldest `sentCount` unsent edits as sent. */
  commit(newEdits: Edit[], sentCount: number): void {
    const {start, firstUnsent, end} = this.cursor;
    newEdits.forEach((edit, index) =>
      writeJson(this.storage, getEditKey(end + index), edit),
    );
    this.writeCursor({
      start,
      firstUnsent: firstUnsent + sentCount,
      end: end + newEdits.length,
    });
    newEdits.forEach(edit => this.edits.push(edit));
  }

  removeSent(): void {
    const {start, firstUnsent} = this.cursor;
    range(start, firstUnsent).forEach(sequenceNumber =>
      this.storage.remove(getEditKey(sequenceNumber)),
    );
    this.writeCursor({...this.cursor, start: firstUnsent});
    this.edits = this.getUnsent();
  }

  private writeCursor(cursor: Cursor): void {
    writeJson(this.storage, CURSOR_KEY, cursor);
    this.cursor = cursor;
  }
}
