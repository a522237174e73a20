export const appStoreName = () => null;

export const connectAppStore = () => Promise.reject(new Error('A browser has no app store'));
