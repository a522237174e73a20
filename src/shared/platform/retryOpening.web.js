// SQLite's worker sets up its files only once, so after a failed start it refuses everything until the page is new.
export const retryOpening = () => window.location.reload();
