/// <reference types="expo/types/metro-require" />
import type {Translation} from '.';

// The bundler finds each `resources/<language tag>.ts`, which exports `translation`.
const files = require.context('./resources', false, /\.ts$/);

export const otherLanguages: Record<string, Translation> = Object.fromEntries(
  files
    .keys()
    .map(path => [
      path.slice('./'.length, -'.ts'.length),
      files<{translation: Translation}>(path).translation,
    ]),
);
