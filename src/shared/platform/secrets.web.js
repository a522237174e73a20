// A browser has no keychain. Only pages of the backend's own origin can read these.
export const readSecret = async (name) => localStorage.getItem(name);
export const writeSecret = async (name, value) => localStorage.setItem(name, value);
export const eraseSecret = async (name) => localStorage.removeItem(name);
