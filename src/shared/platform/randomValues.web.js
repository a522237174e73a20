// Browsers have Web Crypto already.
