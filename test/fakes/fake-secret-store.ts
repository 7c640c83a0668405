export function createFakeSecretStore() {
  const secrets = new Map<string, string>();
  return {
    getSecret: async (key: string) => secrets.get(key),
    setSecret: async (key: string, value: string) => void secrets.set(key, value),
    deleteSecret: async (key: string) => void secrets.delete(key),
    getValues: () => [...secrets.values()],
  };
}
