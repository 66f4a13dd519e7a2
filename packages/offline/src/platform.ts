import type { FileReply, Language, Transport, UploadFile } from '@loadgate/shared';

/** Text by key. A write is whole or not at all; a read that fails throws, and never answers null. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface RecordStore extends KeyValueStore {
  keys(): Promise<readonly string[]>;
}

/** Files by relative path, `folder/folder/name.ext`, since the folder that holds them can move. */
export interface FileStore {
  /** Under a path not used before. The file appears whole or not at all. */
  write(path: string, content: FileReply): Promise<void>;
  read(path: string): Promise<FileReply>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  forUpload(path: string): Promise<UploadFile>;
  /** The paths of the files directly in a folder. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

/** What keeps the tabs of one browser in step. A phone has a single one. */
export interface Tabs {
  /** Runs `work` once no one else holds the lock of that name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Tells the other tabs that a record has changed. */
  announce(key: string): void;
  listen(onChange: (key: string) => void): () => void;
}

/** All that this package knows of the world outside it. */
export interface Platform {
  records: RecordStore;
  /** For tokens, PINs and the key that signs passes. */
  secrets: KeyValueStore;
  files: FileStore;
  tabs: Tabs;
  defaultServerAddress: string;
  deviceLanguage: Language;
  connect(serverAddress: string, language: () => Language): Transport;
  /** What the system says. It only tells a server that is down from no network, and never stops a call. */
  hasNetwork(): boolean;
  /** The device's own clock, which may be wrong. */
  now(): number;
  /** Returns a function that cancels it. */
  schedule(run: () => void, delayMs: number): () => void;
  newId(): string;
  /** From a secure generator: they become the key that signs passes. */
  randomBytes(count: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<string>;
  /** Gets a stable code, never any content. */
  noteFailure(code: string): void;
}
