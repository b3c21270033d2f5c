export const DISK_FULL_MESSAGE = 'database or disk is full';

/**
 * Wraps a database so that a test can fail its transactions. `getFault` receives each one's index
 * and returns 'rollback' (it fails after its last statement), 'lostReply' (it commits, then rejects) or null.
 */
export function createFaultyDatabase(database) {
  let getFault = () => null;
  let writeIndex = 0;
  return {
    ...database,
    injectFaults(newGetFault) {
      getFault = newGetFault;
      writeIndex = 0;
    },
    async executeBatch(statements) {
      const fault = getFault(writeIndex);
      writeIndex += 1;
      if (fault === 'rollback') {
        await database
          .executeBatch([...statements, ['SELECT missing_function()']])
          .catch(() => {});
      } else {
        await database.executeBatch(statements);
      }
      if (fault !== null) {
        throw new Error(DISK_FULL_MESSAGE);
      }
    },
  };
}
