// Hermes has no Intl.PluralRules. Removing it here makes a missing polyfill fail a test.
delete Intl.PluralRules;
