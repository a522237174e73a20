export default {
  subject: 'Dein Anmeldecode',
  text: 'Dein Code für die Anmeldung in deinem Tagebuch:\n\n{{code}}\n\nEr gilt einmal und für {{minutes}} Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n',
};
