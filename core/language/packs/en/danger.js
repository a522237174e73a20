export default {
  signs: {
    alarm: `anaph* anafil* angioed* epipen epi_pen epi adrenalin* epinephrin* auto_injector ambulance paramedic 112 911 999
      emergency to_hospital to_the_hospital|er to_a_&_e overdos* took|taken|swallowed_too_many|much choking choked suffocat*
      inhaler hoarse drooling slurring slurred seizure convulsing turning|turned|going|gone|went_blue|grey|gray
      swollen|swelling|swelled_shut going_to_die gonna_die i_m|am_dying blacking_out black_out unresponsive not_responding
      floppy gone|went|going_limp keeled everything|vision_went|going|is_black|dark everything|vision_is_going_black|dark
      into|in_shock won|can_t_wake not_waking no_air`,
    allergic: 'allergic_reaction allergy_attack',
    severe: 'severe serious massive bad having help',
    everywhere: 'all_over everywhere covered full|whole_body head_to_toe spreading',
  },
  parts: {
    throat: 'windpipe throte thoat troat',
    tongue: 'toung* tounge tonge tung',
    neck: 'neck',
    breath: 'breth* breat breaht* breating',
    air: 'air',
    voice: 'swallow* swalow* speak* talk talking',
    bloodPressure: 'blood_pressure bp',
  },
  complaints: {
    swollen: 'swell* swol* sweling puffing puffed_up ballooning blowing|blown|blew_up',
    big: 'fat big bigger huge massive thick size enormous',
    tight: 'tight* closed closes shut shutting narrow* smaller shrinking squeez* constrict* lump stuck whistling',
    odd: 'weird strange funny odd numb',
    blue: 'blue purple',
    hard: 'hardly barely unable couldn_t can|could_not struggle enough need',
    falling: 'drop dropped dropping crash* falling fell plummet* very_low',
  },
  harmless: {
    other: `bad|garlic|onion_breath breath|breathing_test|exercise|mint air_fryer|fried|dried|popped|conditioning|travel
      cold|fresh|dry|trapped_air beef|ox|lamb|pork_tongue blue_cheese emergency_snack|food|meal i_m|am_dying_for|to
      112|911|999_g|mg|ml|kcal|gram low|full_fat breading talk|talking_about|to`,
  },
};
