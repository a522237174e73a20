/** A page cannot open the system's settings, so screens leave the link out. */
export const openSystemSettings = null;
