// op-sqlite's web build has no export call, and SQL cannot copy a damaged database. It stores files in
// SQLite's opfs-sahpool VFS, where each has a random name and starts with a header holding its real path.
const POOL_DIRECTORY_NAME = '.opsqlite-opfs-sahpool';
const FILES_DIRECTORY_NAME = '.opaque';
const HEADER_BYTE_COUNT = 4096;

export const DATABASE_FILE_NAME = 'rallybook.sqlite';

async function getDatabaseFileHandle(): Promise<FileSystemFileHandle> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY_NAME);
  const directory = await pool.getDirectoryHandle(FILES_DIRECTORY_NAME);
  for await (const name of directory.keys()) {
    const handle = await directory.getFileHandle(name);
    const file = await handle.getFile();
    const header = await file.slice(0, HEADER_BYTE_COUNT).text();
    if (header.startsWith(`/${DATABASE_FILE_NAME}\0`)) {
      return handle;
    }
  }
  throw new Error(
    `No file named ${DATABASE_FILE_NAME} in ${POOL_DIRECTORY_NAME}`,
  );
}

export async function readDatabaseFile(): Promise<ArrayBuffer> {
  const file = await (await getDatabaseFileHandle()).getFile();
  return file.slice(HEADER_BYTE_COUNT).arrayBuffer();
}

/** The database must exist and be closed. */
export async function replaceDatabaseFile(content: Blob): Promise<void> {
  const handle = await getDatabaseFileHandle();
  const header = (await handle.getFile()).slice(0, HEADER_BYTE_COUNT);
  const stream = await handle.createWritable();
  await stream.write(new Blob([header, content]));
  await stream.close();
}
