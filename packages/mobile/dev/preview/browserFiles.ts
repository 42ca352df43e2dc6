import type { FileService, LocalFile } from '../../src/runtime/services';

/** Cache Storage survives a reload, as the phone's files survive a restart. */
function openFileCache(): Promise<Cache> {
  return caches.open('files');
}

async function storeFile(name: string, content: Blob): Promise<LocalFile> {
  const uri = `/local-files/${crypto.randomUUID()}`;
  await (await openFileCache()).put(uri, new Response(content));
  return { uri, name, contentType: content.type || 'application/octet-stream', size: content.size };
}

async function readFile(file: LocalFile): Promise<Blob> {
  const response = await (await openFileCache()).match(file.uri);
  if (!response) {
    throw new Error(`No stored file at ${file.uri}`);
  }
  return response.blob();
}

function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFiles: FileService = {
  async pickFiles({ pdfOnly, multiple = false }) {
    const files = await openFileDialog(pdfOnly ? 'application/pdf' : '', multiple);
    return Promise.all(files.map((file) => storeFile(file.name, file)));
  },
  async createUploadPart(file) {
    return new File([await readFile(file)], file.name, { type: file.contentType });
  },
  async downloadFile({ url, headers, name, contentType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`The download failed with HTTP status ${response.status}`);
    }
    const content = new Blob([await response.arrayBuffer()], { type: contentType });
    return { uri: URL.createObjectURL(content), name, contentType, size: content.size };
  },
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
  async deleteFile(file) {
    await (await openFileCache()).delete(file.uri);
  },
  async deleteAllFiles() {
    await caches.delete('files');
  },
};
