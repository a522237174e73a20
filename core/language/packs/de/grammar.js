export default {
  without: 'ohne kein keine keinen',
  and: 'und u sowie plus',
  or: 'oder noch',
  with: 'mit m in im an auf dazu nach',
  of: 'vom von aus',
  articles: 'der die das den dem des ein eine einen einem einer etwas',
  common: `ich mein meine meinen meiner mir mich du es ist sind war bin habe hat hatte kann darf soll sollte was welche
    warum wie wann wenn nicht aber für zu zum zur bei beim vor auch man am als`,
  endings: 'n> en> e> s> es> er> em> ern> em>er en>er em>es en>es em>e er>e es>er >n chen>e chen>',
  respellings: 'soße>sauce hähnchen>hühnchen karotten>möhren joghurt>jogurt ä>ae ö>oe ü>ue',
  shortWords: 'ei ol',
  nounsHaveCapitals: true,
  joints: 'n s en e es er chen',
  agrees: true,
};
