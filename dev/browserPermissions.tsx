import { showDialog } from './showDialog';

const PERMISSIONS = ['camera', 'gallery'] as const;

type Permission = (typeof PERMISSIONS)[number];

/** To deny one, run `localStorage['permission.camera'] = 'denied'` in the browser's console. */
export function hasPermission(permission: Permission): boolean {
  return localStorage.getItem(`permission.${permission}`) !== 'denied';
}

function setPermission(permission: Permission, isGranted: boolean): void {
  localStorage.setItem(`permission.${permission}`, isGranted ? 'granted' : 'denied');
}

export async function openBrowserSettings(): Promise<void> {
  await showDialog('System settings', () =>
    PERMISSIONS.map((permission) => (
      <label key={permission} style={{ display: 'block', padding: 8 }}>
        <input
          type="checkbox"
          defaultChecked={hasPermission(permission)}
          onChange={({ target }) => setPermission(permission, target.checked)}
        />{' '}
        Allow {permission}
      </label>
    )),
  );
}
