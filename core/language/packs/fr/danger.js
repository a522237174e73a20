export default {
  signs: {
    alarm: `respire respirer étouffe suffoqu* essouffl* souffle_court manque_d_air évanoui* perdu_connaissance inconscient
      quincke`,
  },
  parts: { throat: 'gorge', tongue: 'langue', lips: 'lèvre', face: 'visage', chest: 'poitrine', voice: 'avaler' },
  complaints: {
    swollen: 'gonfl* enfl*',
    tight: 'serr* ferme fermée',
    pain: 'douleur',
    hard: 'mal pas plus difficult* peine',
  },
};
