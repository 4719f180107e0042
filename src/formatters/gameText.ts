import { findTemplate, type PlayableGame } from '../domain/games/templates';
import type { Label } from '../domain/records/label';
import { en } from '../translations/en';
import { translate } from '../translations/translate';

type LabelKey = keyof typeof en.templates.labels;

function isLabelKey(key: string): key is LabelKey {
  return Object.hasOwn(en.templates.labels, key);
}

/** A key that ends in digits, such as `double12`, passes them to its message as `number`. */
export function getLabelText({ key, text }: Label): string {
  if (text !== undefined) return text;
  const messageKey = key.replace(/\d+$/, '');
  // A later version of the app can store a key that this one lacks.
  if (!isLabelKey(messageKey)) return key;
  return translate(`templates.labels.${messageKey}`, { number: key.slice(messageKey.length) });
}

/** A template's name is translated until the user changes it. */
export function getGameName({ id, name }: Pick<PlayableGame, 'id' | 'name'>): string {
  const template = findTemplate(id);
  return template?.name === name ? translate(`templates.names.${template.key}`) : name;
}

/** The inverse of `getGameName`, so that a template's translated name is never stored. */
export function getStoredGameName(id: string, displayName: string): string {
  const template = findTemplate(id);
  return template && getGameName(template) === displayName ? template.name : displayName;
}
