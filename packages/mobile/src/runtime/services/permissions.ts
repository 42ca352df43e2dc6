export type MediaPermission = 'camera' | 'microphone';

export interface PermissionService {
  /** Asks unless the user has already answered, and returns whether access is granted. */
  request(permission: MediaPermission): Promise<boolean>;
  openSettings(): Promise<void>;
}
