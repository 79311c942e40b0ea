import type { Preferences } from '../commands';
import { settingIn, writeSetting, type Settings } from './settings';
import type { Store } from './store';

export function storedPreferences(store: Store, atStart: Settings): Preferences {
  const changed = new Map<string, string>();
  return {
    get: (name) => changed.get(name) ?? settingIn<string>(atStart, `preference.${name}`),
    set(name, value) {
      changed.set(name, value);
      return store.write((transaction) => writeSetting(transaction, `preference.${name}`, value));
    },
  };
}
