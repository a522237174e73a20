/** A phone app's code is on the phone already, and its store updates it. */
export const useReleaseInstaller = () => null;
