/** What expo-secure-store holds. It is apart from AsyncStorage, and on iOS outlives an uninstall. */
export const keychain = {
  items: new Map<string, string>(),
  reset: () => keychain.items.clear(),
};

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const secureStoreModule = {
  getItemAsync: async (key: string) => keychain.items.get(checked(key)) ?? null,
  async setItemAsync(key: string, value: string) {
    if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore');
    keychain.items.set(checked(key), value);
  },
  deleteItemAsync: async (key: string) => void keychain.items.delete(checked(key)),
};
