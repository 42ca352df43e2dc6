/** A file name holds 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 63;

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}

/** react-native-pdf decodes `%` a second time on iOS, and reads `:` as a URI scheme on Android. */
export function sanitizeFileName(name: string): string {
  const shortName = Array.from(name).slice(-MAX_FILE_NAME_LENGTH).join('');
  return shortName.replace(/[/\\%:]|^\.+/g, '_') || '_';
}
