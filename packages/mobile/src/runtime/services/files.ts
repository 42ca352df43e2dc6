export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  size: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  contentType: string;
}

export interface FileService {
  /** Returns copies that survive a restart, or an empty list when the user cancels. */
  pickFiles(options: { pdfOnly?: boolean; multiple?: boolean }): Promise<LocalFile[]>;
  /** Returns the value of a multipart `file` field for a picked file. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Returns a temporary file whose `uri` works in `Image`, `PdfView` and `shareFile`. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  deleteFile(file: LocalFile): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
