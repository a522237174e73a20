/** The user's own foods and corrected readings, with all that a food's rating depends on. */
export async function readPersonalFoods(store) {
  const [ownFoods, corrections, tolerances, [profile = {}]] = await Promise.all(
    ['OwnFood', 'Correction', 'Tolerance', 'Profile'].map((table) => store.records(table)),
  );
  return { ownFoods, corrections, tolerances, profile: { allergies: profile.allergies ?? null } };
}

/** The meal items of the whole journal whose typed text passes the test. */
export async function readItemsTyped(store, test) {
  const texts = await store.query('SELECT DISTINCT freeText FROM MealItem WHERE freeText IS NOT NULL', []);
  return store.records('MealItem', { freeText: texts.filter(test).map(({ freeText }) => freeText) });
}
