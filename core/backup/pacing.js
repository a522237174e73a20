const SLICE_MS = 40;

/**
 * For long work on the thread that draws the app. The result returns nothing until a slice of time is
 * used up, and then a promise to wait for. That takes a timer, since React Native runs setImmediate without drawing.
 * @returns {() => Promise<void> | undefined}
 */
export function createPacer() {
  let sliceStart = Date.now();
  return () => {
    if (Date.now() - sliceStart < SLICE_MS) return undefined;
    sliceStart = Infinity;
    return new Promise((resolve) => setTimeout(resolve)).then(() => {
      sliceStart = Date.now();
    });
  };
}

/** Reads a JSZip stream to its end at that pace. If `onChunk` throws, the stream stops there. */
export function drainStream(stream, onChunk) {
  const pace = createPacer();
  let stopped = false;
  return new Promise((resolve, reject) => {
    const handleChunk = (chunk, { percent }) => {
      if (stopped) return;
      try {
        onChunk(chunk, percent / 100);
      } catch (error) {
        stopped = true;
        stream.pause();
        reject(error);
        return;
      }
      const rest = pace();
      if (!rest) return;
      stream.pause();
      rest.then(() => stopped || stream.resume());
    };
    stream.on('data', handleChunk).on('error', reject).on('end', resolve).resume();
  });
}

/** @param {Uint8Array[]} chunks */
export function joinChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
