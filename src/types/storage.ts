/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  executeQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDatabaseProvider {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** The database must be closed. Does nothing if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

/**
 * Files in the app's documents directory. Paths are relative, because the iOS container path changes
 * on update. Writes create missing parent directories and replace an existing file.
 */
export interface FileStore {
  /** Returns a URI for images, players and the share sheet. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Returns null if no file exists at `path`. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns the names of the entries in `directoryPath`, or [] if it does not exist. */
  listDirectory(directoryPath: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** An interrupted write never leaves a partial file at `path`. */
  writeText(path: string, text: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Stores a picked, captured or shared file at `path`. A source in the app's cache is moved. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a whole directory. Does nothing if it does not exist. */
  deletePath(path: string): Promise<void>;
}
