/** Named copies of server files. They survive a restart, but the system may delete them when storage runs low. */
export interface FileCache {
  /** Returns null for a missing file. */
  getUri(name: string): string | null;
  /** Returns the URI of the copy. */
  downloadFile(name: string, url: string): Promise<string>;
  /** Returns null for a missing file. */
  readText(name: string): Promise<string | null>;
  writeText(name: string, text: string): Promise<void>;
  /** Ignores a missing file. */
  deleteFile(name: string): void;
  clearFiles(): void;
}
