export default {
  signs: {
    alarm: `respiro respira respirare manca_l_aria manca_il_fiato fiato_corto affanno soffoc* svenut* svenire svengo
      svenimento perso_i_sensi dolore_al_petto`,
  },
  parts: { throat: 'gola', tongue: 'lingua', lips: 'labbr*', face: 'viso faccia', voice: 'deglut* ingoi*' },
  complaints: { swollen: 'gonf*', tight: 'chiud* chius* string* strett*', hard: 'non fatica difficoltà' },
};
