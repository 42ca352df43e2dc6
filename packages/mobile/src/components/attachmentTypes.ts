import type { AttachmentReference } from '../data/threadMessages';

/** Reads the extension too, because many clients label every file `application/octet-stream`. */
export function getPreviewKind({ name, contentType }: AttachmentReference): 'pdf' | 'image' | null {
  if (contentType === 'application/pdf' || /\.pdf$/i.test(name)) {
    return 'pdf';
  }
  const imagePattern = /[./](png|jpe?g|gif|webp|bmp)$/i;
  return imagePattern.test(contentType) || imagePattern.test(name) ? 'image' : null;
}
