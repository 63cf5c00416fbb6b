// Jest's platform presets read this file. Metro applies the same preset by default.
module.exports = { presets: ["babel-preset-expo"] };
