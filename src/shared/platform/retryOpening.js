export const retryOpening = (openAgain) => openAgain();
