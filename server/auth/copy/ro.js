export default {
  subject: 'Codul tău de conectare',
  text: 'Codul cu care te conectezi la jurnalul tău:\n\n{{code}}\n\nPoate fi folosit o singură dată, timp de {{minutes}} minute. Dacă nu l-ai cerut tu, poți ignora acest e-mail.\n',
};
