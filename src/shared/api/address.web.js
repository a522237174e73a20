/** The backend serves the page, so the two always share an origin. */
export const apiAddress = window.location.origin;
