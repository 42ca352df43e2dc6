import { create } from 'zustand';
import { getServices, type LocalFile } from '../../runtime/services';
import { uploadAttachment } from '../api/generated';
import type { DraftAttachment } from './draftStore';

const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/** The running and finished uploads since the app started, by attachment id. */
const uploads = new Map<string, Promise<void>>();
const useProgressStore = create<Record<string, number | undefined>>(() => ({}));

async function uploadFile(id: string, file: LocalFile): Promise<void> {
  const setProgress = (progress?: number): void => useProgressStore.setState({ [id]: progress });
  setProgress(0);
  try {
    const body = { file: await getServices().files.createUploadPart(file) };
    await uploadAttachment(
      id,
      body,
      { name: file.name },
      {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => setProgress(event.progress),
      },
    );
  } catch (error) {
    uploads.delete(id);
    throw error;
  } finally {
    setProgress(undefined);
  }
}

export async function ensureUploaded({ id, uri, ...file }: DraftAttachment): Promise<void> {
  if (uri && !uploads.has(id)) {
    uploads.set(id, uploadFile(id, { ...file, uri }));
  }
  await uploads.get(id);
}

/** Returns a value from 0 to 1 while the file is uploading. */
export function useUploadProgress(attachmentId: string): number | undefined {
  return useProgressStore((progressById) => progressById[attachmentId]);
}

export function deleteLocalFile({ id, uri, ...file }: DraftAttachment): void {
  uploads.delete(id);
  if (uri) {
    void getServices().files.deleteFile({ ...file, uri });
  }
}
