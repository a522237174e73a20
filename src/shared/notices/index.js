import { useSyncExternalStore } from 'react';

/** @typedef {{message: string, tone?: 'error', action?: {label: string, onPress: () => void}}} Notice */

// Long enough to be read and undone by someone who is unwell.
const SHOWN_FOR_MS = 8000;

const listeners = new Set();
let current = null;
let timer;

function replaceNotice(notice) {
  clearTimeout(timer);
  current = notice;
  listeners.forEach((listener) => listener());
}

export const dismissNotice = () => replaceNotice(null);

/** Runs the action of the latest notice, which may be a frame ahead of the one that is drawn. */
export function takeOffer() {
  const action = current?.action;
  if (!action) return;
  dismissNotice();
  action.onPress();
}

/** For when the user moves on: Undo would then change something that is out of sight. */
export function withdrawOffer() {
  if (current?.action && current.tone !== 'error') dismissNotice();
}

/** A short message at the foot of whichever screen is in front. An error stays until dismissed. @param {Notice} notice */
export function showNotice(notice) {
  replaceNotice(notice);
  if (notice.tone !== 'error') timer = setTimeout(dismissNotice, SHOWN_FOR_MS);
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useNotice = () => useSyncExternalStore(subscribe, () => current);
