// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {init} from 'i18next';
import {findBestLanguageTag} from 'react-native-localize';

import {en} from './resources/en';

/** What a language's file must hold: every key of the English. */
export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

/** Picks the phone's preferred language among English and `others`, which are keyed by language tag. It holds until the next launch. */
export function startTranslation(others: Record<string, Translation>): void {
  const languages = {en, ...others};
  void init({
    resources: Object.fromEntries(
      Object.entries(languages).map(([tag, translation]) => [
        tag,
        {translation},
      ]),
    ),
    lng: findBestLanguageTag(Object.keys(languages))?.languageTag ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native never reads text as markup.
    interpolation: {escapeValue: false},
  });
}
