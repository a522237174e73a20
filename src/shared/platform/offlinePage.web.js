// The build writes sw.js, which keeps the whole app for use without a network. A dev server has none.
if (!__DEV__) navigator.serviceWorker?.register('/sw.js');
