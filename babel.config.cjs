// Only Jest reads this file. Metro applies the same preset by default.
module.exports = {
  presets: [
    [
      "babel-preset-expo",
      {
        // Metro selects this profile for phones. Jest's default compiles to slower, older syntax.
        unstable_transformProfile: "hermes-stable",
        // The tests mock Reanimated, so no function runs as a worklet.
        reanimated: false,
      },
    ],
  ],
};
