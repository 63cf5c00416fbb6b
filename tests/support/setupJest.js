import { format } from "node:util";

// Hermes has no Intl.PluralRules. Removing it here makes a missing polyfill fail a test.
delete Intl.PluralRules;

// React reads this clock for every component, and the preset's `jest.fn(Date.now)` stores each call.
performance.now = Date.now;

// A test that expects a message replaces the console method with `jest.spyOn`.
const unexpectedMessages = [];

for (const methodName of ["error", "warn"]) {
  const printMessage = console[methodName];
  console[methodName] = (...args) => {
    unexpectedMessages.push(`console.${methodName}: ${format(...args)}`);
    printMessage(...args);
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected ${messages.join("\n")}`);
});
