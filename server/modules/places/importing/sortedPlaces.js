import Database from 'better-sqlite3';

/**
 * A scratch file that drops repeats and hands places back in id order, in
 * little memory. In that order each batch touches few pages of the real indexes.
 */
export class SortedPlaces {
  // SQLite keeps a database with no name in a temporary file, and removes it.
  #scratch = new Database('');
  #insert;

  constructor() {
    this.#scratch.exec(
      `pragma cache_size = -32000;
       create table places (id text primary key, number, line, city, zip, lat, lng) without rowid;
       begin`,
    );
    this.#insert = this.#scratch.prepare(
      'insert or ignore into places values (@id, @number, @line, @city, @zip, @lat, @lng)',
    );
  }

  /** False when an earlier place had the same id. */
  add(place) {
    return this.#insert.run(place).changes === 1;
  }

  *batches(size) {
    const after = this.#scratch.prepare(
      'select * from places where id > ? order by id limit ?',
    );
    let batch = after.all('', size);
    while (batch.length > 0) {
      yield batch;
      batch = after.all(batch.at(-1).id, size);
    }
  }

  close() {
    this.#scratch.close();
  }
}
