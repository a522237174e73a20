// Mail passes through other people's servers, so it names no condition.
export default {
  subject: 'Your sign-in code',
  text: 'Your code for signing in to your journal:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, you can ignore this mail.\n',
};
