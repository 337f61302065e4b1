import type {Page} from '@playwright/test';

import type {Coordinates} from '@/services/LocationService';

import {createStoredSession} from '@test/createStoredSession';

import {
  APP_STORAGE_PREFIX,
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
  type DeviceState,
  type LocationAccess,
  SECURE_STORAGE_PREFIX,
} from '../../dev/deviceState';
import type {TestUser} from './Api';

interface LaunchOptions extends Partial<DeviceState> {
  /** Starts signed in as this user. */
  user?: TestUser;
  /** The path of a loopin:// link, such as `/restrooms/{id}` or `/profile`. */
  path?: string;
}

function addKeyPrefix(prefix: string, items: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(items).map(([key, value]) => [prefix + key, value]),
  );
}

/** Does what the preview's control panel does. */
export class Phone {
  constructor(
    private readonly page: Page,
    private readonly fontScale: number,
  ) {}

  async launch({
    user,
    path = '/',
    ...state
  }: LaunchOptions = {}): Promise<void> {
    await this.quitApp();
    await this.updateState({fontScale: this.fontScale, ...state});
    if (user !== undefined) {
      const {tokens, client: _client, ...me} = user;
      const session = createStoredSession(tokens, me);
      await this.writeStorage({
        ...addKeyPrefix(APP_STORAGE_PREFIX, session.storage),
        ...addKeyPrefix(SECURE_STORAGE_PREFIX, session.secureStorage),
      });
    }
    await this.openApp(path);
  }

  /** Keeps the phone's storage and settings, and loses everything in memory. */
  async restart(path = '/'): Promise<void> {
    await this.quitApp();
    await this.openApp(path);
  }

  async getState(): Promise<DeviceState> {
    const json = await this.page.evaluate(
      key => localStorage.getItem(key),
      DEVICE_STATE_KEY,
    );
    return {...DEFAULT_DEVICE_STATE, ...JSON.parse(json ?? '{}')};
  }

  async updateState(changes: Partial<DeviceState>): Promise<void> {
    const state = {...(await this.getState()), ...changes};
    await this.writeStorage({[DEVICE_STATE_KEY]: JSON.stringify(state)});
  }

  setPosition({lat, lng}: Coordinates): Promise<void> {
    return this.updateState({position: {lat, lng}});
  }

  setLocationAccess(locationAccess: LocationAccess): Promise<void> {
    return this.updateState({locationAccess});
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.updateState({isAirplaneMode});
  }

  async getLastOpenedLink(): Promise<string | null> {
    return (await this.getState()).lastOpenedLink;
  }

  /** Leaves for another document of the origin, which shares its localStorage. */
  private async quitApp(): Promise<void> {
    await this.page.goto('/preview/icons/ic_app.svg');
  }

  private async openApp(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.locator('#root > *').first().waitFor({state: 'attached'});
  }

  private async writeStorage(items: Record<string, string>): Promise<void> {
    await this.page.evaluate(entries => {
      for (const [key, newValue] of entries) {
        localStorage.setItem(key, newValue);
        // A browser sends this event only to other documents.
        dispatchEvent(
          new StorageEvent('storage', {
            key,
            newValue,
            storageArea: localStorage,
          }),
        );
      }
    }, Object.entries(items));
  }
}
