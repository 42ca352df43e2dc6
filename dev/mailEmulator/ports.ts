/** The emulator's listeners, in the order of their consecutive ports. */
export const EMULATOR_LISTENERS = [
  'imapStarttls',
  'imapTls',
  'smtpStarttls',
  'rest',
  'oauth',
  'dav',
] as const;

export type EmulatorListener = (typeof EMULATOR_LISTENERS)[number];

export const EMULATOR_HOST = '127.0.0.1';
