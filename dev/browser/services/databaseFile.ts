// op-sqlite's web build has no export call, and SQL cannot copy a damaged database. It stores files in
// SQLite's opfs-sahpool VFS, where each has a random name and starts with a header holding its real path.
const POOL_DIRECTORY_NAME = '.opsqlite-opfs-sahpool';
const FILES_DIRECTORY_NAME = '.opaque';
const HEADER_BYTE_COUNT = 4096;

export async function readDatabaseFile(fileName: string): Promise<ArrayBuffer> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY_NAME);
  const directory = await pool.getDirectoryHandle(FILES_DIRECTORY_NAME);
  for await (const name of directory.keys()) {
    const file = await (await directory.getFileHandle(name)).getFile();
    const header = await file.slice(0, HEADER_BYTE_COUNT).text();
    if (header.startsWith(`/${fileName}\0`)) {
      return file.slice(HEADER_BYTE_COUNT).arrayBuffer();
    }
  }
  throw new Error(`No file named ${fileName} in ${POOL_DIRECTORY_NAME}`);
}
