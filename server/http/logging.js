/** An error's message can quote a value or an address, so only its kind and its place in the code are logged. */
const describeError = (error) => ({
  type: error?.constructor?.name,
  code: error?.code,
  at: error?.stack
    ?.slice(error.stack.indexOf(error.message) + error.message.length)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at ')),
});

export const loggerOptions = (stream = process.stderr) => ({
  level: 'warn',
  stream,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    res: (reply) => ({ statusCode: reply.statusCode }),
  },
  hooks: {
    // Given no text of its own, the logger would write the error's message as the text.
    logMethod([details, text, ...rest], write) {
      write.call(this, details, text ?? (typeof details === 'string' ? undefined : 'error'), ...rest);
    },
  },
});
