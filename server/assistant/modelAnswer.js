import { z } from 'zod';
import { verdictsByFood } from '#core/foods/index.js';
import { findMentions, foodsOf } from '#core/foods/reader/mentions.js';
import { detectLanguage } from '#core/foods/reader/terms.js';
import { ratingOf } from '#core/foods/judge.js';
import { textUpTo } from '#core/schema/values.js';
import { replyWordsIn } from '#core/language/questions.js';
import { foldText } from '#core/language/typedInput.js';
import { languageOf } from '#core/schema/choices.js';
import { briefing, languageName } from '../model/briefing.js';

// The app gives up after 30 seconds, and the built-in answer has to reach it before that.
const ANSWER_MS = 20_000;
const MIN_KNOWN_SHARE = 0.15;
const MIN_DISTINCT_SHARE = 0.35;
const DIAGNOSIS_WORDS = 4;

const schema = z.object({ answer: textUpTo(1500) });

const instructionsFor = (
  request,
  facts,
) => `You word answers for a food and symptom journal used by people with histamine intolerance.
Answer the user's message in ${languageName(languageOf(request.locale))}, in at most five plain sentences.
Do not diagnose, give no advice on medicines, and never say that a food causes symptoms.
If the message suggests trouble breathing, a swollen throat or fainting, tell the user to seek urgent care.
The app decides every rating and shows it above your answer. Never contradict it, and never rate a food yourself.
What the app has worked out: ${JSON.stringify(facts)}
${briefing(request)}`;

function diagnoses(answer, language) {
  const said = replyWordsIn(answer, language);
  return said.some((name, at) => name === 'you' && said.slice(at, at + DIAGNOSIS_WORDS).includes('condition'));
}

function soundsRight(answer, language) {
  const words = foldText(answer).split(' ');
  const detected = detectLanguage(answer, language);
  const isProse = detected.share >= MIN_KNOWN_SHARE && new Set(words).size >= MIN_DISTINCT_SHARE * words.length;
  return (
    isProse && detected.language === language && !/https?:|www\.|[<>{}]/.test(answer) && !diagnoses(answer, language)
  );
}

/** Whether a sentence approves of a food that is not rated safe. One that names no food means those asked about. */
function approvesTooMuch(answer, language, verdicts, asked) {
  const ratings = new Map(asked.map(({ id, rating }) => [id, rating]));
  return answer.split(/[.!?;\n]/).some((sentence) => {
    const said = replyWordsIn(sentence, language);
    if (!said.includes('approves') || said.includes('denies')) return false;
    const { present } = foodsOf(findMentions(sentence, language).mentions);
    const meant = present.length > 0 ? present : [...ratings.keys()];
    return meant.some((id) => (ratings.get(id) ?? ratingOf(id, verdicts)) !== 'safe');
  });
}

/**
 * The code's ratings followed by a model's wording, or null where the model fails or its reply cannot be trusted.
 * @param {import('#core/assistant/answer.js').Answer} builtIn
 */
export async function wordedByModel(model, request, builtIn) {
  const reply = await model.ask({
    name: 'answer',
    instructions: instructionsFor(request, builtIn.text),
    content: request.message,
    schema,
    maxTokens: 500,
    timeoutMs: ANSWER_MS,
  });
  const answer = reply?.answer.trim();
  const language = languageOf(request.locale);
  if (!answer || !soundsRight(answer, language)) return null;
  if (approvesTooMuch(answer, language, verdictsByFood(request.tolerances), builtIn.foods)) return null;
  return [builtIn.ratings, answer].filter(Boolean).join('\n\n');
}
