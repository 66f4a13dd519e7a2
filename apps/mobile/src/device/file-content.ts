export interface FileContent {
  bytes: Uint8Array;
  mimeType: string;
}

export interface NamedFile extends FileContent {
  name: string;
}

export interface TemporaryFile {
  uri: string;
  discard: () => void;
}
