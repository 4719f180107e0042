import { DEVICE_LOCALES } from '../../dev/memory/deviceLocales';
import { resolveLocale } from '../../src/domain/locale';
import { setLocale } from '../../src/domain/currentLocale';
import { translate } from '../../src/translations/translate';

/** Makes `translate` and the formatters write as on a phone that is set to `tag`. */
export function applyLocale(tag, preference = 'system') {
  setLocale(resolveLocale(preference, DEVICE_LOCALES[tag]));
}

/** Matches text that starts with the message, whatever stands for the placeholders not in `values`. */
export function createMessagePattern(key, values) {
  const parts = translate(key, values).split(/%\{\w+\}/);
  const escapedParts = parts.map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(`^${escapedParts.join('.*')}`);
}
