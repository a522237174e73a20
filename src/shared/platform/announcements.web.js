// A browser's screen reader announces alerts and live regions by itself.
export const useAnnouncement = () => {};
