export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (bytesWritten: number) => void;
}

/**
 * Files outside the system backup. A path has the form "directory/name" and is relative, because
 * the iOS container moves on update. Writing creates the directory and replaces an existing file.
 */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /**
   * Resolves to the file's size in bytes. A failure may leave a partial file. The system's HTTP
   * client rejects a stalled download after 10 s without data on Android, and 60 s on iOS.
   */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<number>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  listFiles(directory: string): Promise<StoredFile[]>;
  /** A URI that image views and players can load. */
  getFileUri(path: string): Promise<string>;
}
