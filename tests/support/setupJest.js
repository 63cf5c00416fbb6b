import { format } from "node:util";

// Hermes has no Intl.PluralRules. Removing it here makes a missing polyfill fail a test.
delete Intl.PluralRules;

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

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
