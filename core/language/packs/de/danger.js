export default {
  signs: {
    alarm: `anaphyl* anafyl* schock notarzt notruf notaufnahme notfall notfallset notfallpen krankenwagen rettung* fastjekt jext
      ins_krankenhaus überdos* zu_viel|viele_tabletten|genommen erstick* keuch* japs* röchel* heiser todesangst krampfanfall
      lalle lallt ich_sterbe ohnm* bewusstlos* bewustlos* kollab* zusammengebrochen kippe|kipp|falle|fall_um
      kippe|kipp|falle|fall_gleich_um schwarz_vor ansprechbar wacht_nicht reagiert_nicht|kaum läuft|wird_blau
      blau_angelaufen schluckbeschwerd* schluckproblem* schluckstör* zugeschwollen kloß_im_hals hals|kehle_zu`,
    allergic: 'allergische_reaktion',
    severe: 'schwere starke heftige schlimme hilfe gerade',
    everywhere: 'ganzen|ganzer_körper überall',
    dizziness: 'kreislauf*',
  },
  parts: {
    throat: 'luftröhre',
    breath: 'atme atmet',
    air: 'luft',
    voice: 'schlucken sprechen reden',
    bloodPressure: 'blutdruck',
  },
  complaints: {
    swollen: '*schwillt *schwellen *geschwollen* schwilt',
    big: 'groß größer riesig fett doppelt',
    tight: `enger schnürt dicht pfeift ist|geht|macht|sich|fast|gleich|langsam|ganz|wie_zu`,
    odd: 'komisch seltsam taub pelzig',
    blue: 'blau',
    hard: 'kaum nicht kein schlecht wenig weg ringe ringt schnappe schnappt',
    falling: 'sackt abgesackt bricht fällt gefallen im_keller',
  },
  harmless: {
    other: `atemtest atemübung schlechter_atem kalte|frische|trockene_luft luft_im_bauch|darm|magen
      ich_sterbe_vor_hunger notfalls`,
  },
};
