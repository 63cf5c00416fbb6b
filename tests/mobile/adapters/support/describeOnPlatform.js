import { Platform } from "react-native";

/** Defines the tests only under the Jest preset of `platform`. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
