import type {PermissionService, PermissionStatus} from '@/types/services';

export class FakePermission implements PermissionService {
  permission: PermissionStatus = 'denied';
  /** What the user answers when the system prompt appears. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;
  openSettingsCount = 0;

  checkPermission = async () => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };
}
