import { wordSet } from '../language/words.js';

// Words that questions are made of and that name no food. One that is missing here costs little:
// standing next to a food, it is reported as something that has no rating.
export const EVERYDAY_WORDS = wordSet(`
  eat eats eating ate eaten drink drinking drank cook cooking cooked make made making try tried use add take get got give
  gives gave want like love need know tell think feel felt order buy avoid avoided tolerate tolerated react reacted
  reaction cause causes caused contain contains rated rating say says see help mean seem seems please thanks thank hi hello
  hey yes ok okay fine safe unsafe good bad better worse best worst allowed alright problem high low much many more less
  little lot bit really very too also still again just only even ever always never often sometimes usually now today
  tonight tomorrow yesterday day days daily morning evening night week later then than there here they them he she
  histamine intolerance mcas dao hit diet food foods meal meals breakfast lunch dinner supper snack list instead
  alternative alternatives substitute replace replacement swap place idea ideas recipe suggestion something anything
  everything else other kind kinds type types sort fresh frozen raw plain grilled boiled steamed baked roasted fried
  homemade organic free range slice piece glass cup bowl portion handful one two three small large big together both
  either versus vs pain headache headaches migraine hives itching flushing bloating rash stomach symptoms symptom
  don doesn isn aren shouldn couldn won didn cant dont im ive ll ve re whats wrong reason makes out up home restaurant
  leftovers reheat freeze fridge store keep long sure because since while actually right true affect affects trigger triggers
  flare flares craving ripe ones suitable healthy harmful risky trouble vegetables veggies fruit fruits snacks drinks
  monday tuesday wednesday thursday friday saturday sunday weekend whether maybe lately recently makes helps old thats vegan
  vegetarian dairy pregnant baby child vomiting dizzy normal regular ordinary yesterdays

  mânca mănânc mănânci mâncat mâncare bea beau băut consuma consum găti gătesc gătit face fac încerca încerc folosi
  folosesc pun vreau vrea place plac trebuie știu spune spui zici crezi simt comand evit evita evitat tolerez tolerat
  reacție conține conțin provoacă dă voie rog mulțumesc salut bună da sigur sigură siguri sigure bun buni bune rău rea
  bine regulă permis permisă problemă mult multă bogat bogată bogate sărac prea tot încă iar doar azi astăzi acum mâine
  ieri diseară seara dimineața noapte zi zile zilnic histamină histamina intoleranță dietă aliment alimente masă mic micul
  dejun prânz cină gustare listă loc locul schimb alternativă alternative înlocui înlocuiesc idee idei rețetă ceva
  altceva fel tip proaspăt proaspătă proaspete congelat congelată crud crudă fiert fiartă fierți fierte copt coaptă
  prăjit grătar cuptor felie bucată pahar cană porție două împreună durere dureri cap burtă simptome mine tine oare
  despre putea fi fie motiv pare coapte legume fructe gustări băuturi duminică sâmbătă cât câte
  afectează declanșează potrivit potrivită pastile pastila pastilele vomit vărs însărcinată copilul rămas rămasă

  essen esse isst gegessen trinken trinke getrunken kochen koche gekocht machen mache probieren nehmen nehme verwenden
  will möchte mag muss weiß sag sagen denkst fühle bestellen meiden vermeiden vertrage vertragen verträglich
  unverträglich reagiere reaktion enthält enthalten haben bekomme gibt geht gehen steht bitte danke hallo ja nein sicher
  gut schlecht besser erlaubt ordnung problem problematisch bedenklich viel wenig mehr sehr schon wieder nur immer nie
  oft heute jetzt morgen gestern abend abends morgens tag tage täglich histamin histaminarm histaminreich
  histaminintoleranz intoleranz lebensmittel mahlzeit frühstück mittag mittagessen abendessen liste statt anstatt
  anstelle stattdessen ersatz ersetzen alternativen idee ideen rezept sonst anderes sorte sorten art frisch frische
  frischen frischer frisches tiefgekühlt roh gekochte gekochten gebraten gebratene gebacken gegrillt scheibe stück glas tasse
  zwei zusammen kopfschmerzen bauchschmerzen beschwerden symptome eigentlich denn mal wieso weshalb welchen welcher
  welches womit wodurch könnte kannst ihr sie wir als um kocht lösen löst reife reifer schlimm schlimmer geeignet obst
  gemüse getränke milchprodukte sonntag samstag wochenende am fürs leben lieber vorgestern schwanger alt

  mangiare bere manger boire comer beber tomar
`);
