import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { FileService, LocalFile } from '../runtime/services';
import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';

const { fs } = BlobUtil;
const PICKED_DIRECTORY = `${fs.dirs.DocumentDir}/picked`;
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;

/** An iOS update moves the app's container, so only the last segment of a stored URI is stable. */
function getPickedFilePath(file: LocalFile): string {
  return `${PICKED_DIRECTORY}/${file.uri.split('/').at(-1)}`;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function ensurePickedDirectory(): Promise<void> {
  if (await fs.exists(PICKED_DIRECTORY)) {
    return;
  }
  await fs.mkdir(PICKED_DIRECTORY);
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(PICKED_DIRECTORY);
  }
}

async function copyPickedFile(document: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = generateUuid();
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The picked file could not be copied: ${copy.copyError}`);
  }
  const path = `${PICKED_DIRECTORY}/${fileName}`;
  await fs.mv(convertUriToPath(copy.localUri), path);
  const { size } = await fs.stat(path);
  return {
    uri: convertPathToUri(path),
    name: document.name ?? fileName,
    contentType: document.type ?? 'application/octet-stream',
    size: Number(size),
  };
}

export const files: FileService = {
  async pickFiles({ pdfOnly, multiple }) {
    try {
      const documents = await pick({
        type: pdfOnly ? types.pdf : types.allFiles,
        allowMultiSelection: multiple,
      });
      await ensurePickedDirectory();
      return await Promise.all(documents.map(copyPickedFile));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  async createUploadPart(file) {
    // React Native's FormData streams a file from this descriptor, in place of a Blob.
    const descriptor = {
      uri: convertPathToUri(getPickedFilePath(file)),
      name: file.name,
      type: file.contentType,
    };
    return descriptor as unknown as Blob;
  },

  async downloadFile({ url, headers, name, contentType }) {
    const path = `${DOWNLOAD_DIRECTORY}/${generateUuid()}/${sanitizeFileName(name)}`;
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== 200) {
      await deletePath(path);
      throw new Error(`The download failed with HTTP status ${status}`);
    }
    const { size } = await fs.stat(path);
    return { uri: convertPathToUri(path), name, contentType, size: Number(size) };
  },

  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.contentType, failOnCancel: false });
  },

  deleteFile: (file) => deletePath(getPickedFilePath(file)),

  async deleteAllFiles() {
    await Promise.all([PICKED_DIRECTORY, DOWNLOAD_DIRECTORY].map(deletePath));
  },
};
