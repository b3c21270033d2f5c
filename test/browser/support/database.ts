/** Call before the page loads. It wraps the database that the dev entry hands to the app. */
export function interceptDatabase(page) {
  return page.addInitScript(() => {
    window.wrapDatabase = database => {
      window.database = database;
      return {
        execute: (sql, parameters) => database.execute(sql, parameters),
        async executeBatch(statements) {
          if (window.isDiskFull) {
            throw new Error('database or disk is full');
          }
          await database.executeBatch(statements);
          window.reportFinishedWrite?.();
        },
      };
    };
  });
}

export const setDiskFull = (page, isFull) =>
  page.evaluate(value => (window.isDiskFull = value), isFull);

export const executeSql = (page, sql) =>
  page.evaluate(async text => (await window.database.execute(text)).rows, sql);
