/** @typedef {{from?: string, to?: string}} DateRange Both ends count. One that is missing is open. */

const isWithin = (date, { from, to }) => date === undefined || !(date < from || date > to);

/** Tells readers about the writes that can have changed what they read. A topic is a table, or any other name. */
export function createWatchers() {
  const watchers = new Set();

  return {
    /**
     * Calls `listener` after each committed write that touched one of `topics`. Returns the way to stop.
     * @param {DateRange} [dates] Writes that touched only other days are passed over.
     */
    watch(topics, listener, dates = {}) {
      const watcher = { topics, listener, dates };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    /** Notes what one transaction touches, to announce once it is committed. */
    collect() {
      const touched = new Map();
      const concerns = ({ topics, dates }) =>
        topics.some((topic) => [...(touched.get(topic) ?? [])].some((date) => isWithin(date, dates)));
      return {
        touch: (topic, date) => void touched.set(topic, (touched.get(topic) ?? new Set()).add(date)),
        // The screen in front subscribed last, and its reads should not queue behind those of the sender.
        announce: () =>
          [...watchers]
            .reverse()
            .filter(concerns)
            .forEach(({ listener }) => listener()),
      };
    },
  };
}
