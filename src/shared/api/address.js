/** The backend that this build talks to. Expo writes the variable's value into the bundle. */
export const apiAddress = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || null;
