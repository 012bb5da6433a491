import { readSetting, writeSetting } from '../storage/settings.js';
import { createStore } from './store.js';

/** Settings of the phone, shared by everyone who uses it. State: `{ textScale }`. */
export async function loadPreferences(database) {
  const storedScale = await database.read((sql) => readSetting(sql, 'textScale'));
  const store = createStore({ textScale: storedScale ?? 1 });

  async function setTextScale(textScale) {
    store.setState({ textScale });
    await database.write((sql) => writeSetting(sql, 'textScale', textScale), { isSilent: true });
  }

  return { store, setTextScale };
}
