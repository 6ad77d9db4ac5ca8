/** What the user picks next; null backs out. */
export const picker = { uri: null };

export const launchImageLibraryAsync = async () =>
  picker.uri ? { canceled: false, assets: [{ uri: picker.uri }] } : { canceled: true, assets: null };
