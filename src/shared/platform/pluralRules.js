// Hermes has no Intl.PluralRules, and without it Romanian plurals go wrong silently.
import 'intl-pluralrules';
