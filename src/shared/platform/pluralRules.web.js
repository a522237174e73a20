// Browsers have Intl.PluralRules already.
