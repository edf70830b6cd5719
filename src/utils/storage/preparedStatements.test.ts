import Sqlite from 'better-sqlite3';

import { withPreparedStatements } from './preparedStatements';

/** Real SQLite behind statements that, like expo-sqlite's, have one cursor and hold on to a failure. */
function open() {
  const raw = new Sqlite(':memory:').exec('CREATE TABLE words (word TEXT PRIMARY KEY)');
  const statements = [];
  const db = withPreparedStatements({
    async prepareAsync(sql) {
      const real = raw.prepare(sql);
      const statement = {
        async executeAsync(params) {
          if (this.isFinalized || this.hasFailed) throw new Error('misuse');
          this.hasFailed = true;
          this.rows = real.reader ? real.all(params) : (real.run(params), []);
          this.hasFailed = false;
          return { getAllAsync: async () => this.rows };
        },
        async finalizeAsync() {
          this.isFinalized = true;
          if (this.hasFailed) throw new Error('Error finalizing statement');
        },
      };
      statements.push(statement);
      return statement;
    },
    async closeAsync() {
      if (statements.some(({ isFinalized }) => !isFinalized)) throw new Error('unfinalized statements');
      raw.close();
    },
  });
  return {
    ...{ db, statements },
    add: (word) => db.runAsync('INSERT INTO words VALUES (?)', [word]),
    from: async (first) =>
      (await db.getAllAsync('SELECT word FROM words WHERE word >= ?', [first])).map(({ word }) => word),
  };
}

test('a statement is prepared once, and finalized before the database closes', async () => {
  const { db, statements, add, from } = open();
  for (const word of ['a', 'b']) await add(word);
  expect([await from('a'), await from('b'), statements.length]).toEqual([['a', 'b'], ['b'], 2]);
  await db.closeAsync();
});

test('a statement that fails gives its own error, and works the next time', async () => {
  const { db, add, from } = open();
  await add('a');
  await expect(add('a')).rejects.toMatchObject({ message: expect.stringMatching(/constraint failed/) });
  await add('b');
  expect(await from('a')).toEqual(['a', 'b']);
  await db.closeAsync();
});

test('two reads at once with the same SQL each get their own rows', async () => {
  const { db, add, from } = open();
  for (const word of ['a', 'b']) await add(word);
  await from('a');
  expect(await Promise.all([from('a'), from('b')])).toEqual([['a', 'b'], ['b']]);
  await db.closeAsync();
});
