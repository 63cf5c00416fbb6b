/** The answer of a confirmation whose `alternativeLabel` was pressed. Any other is a boolean. */
export const ALTERNATIVE_ANSWER = "alternative";
