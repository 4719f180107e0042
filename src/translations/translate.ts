import { I18n } from 'i18n-js';
import auth from './en/auth.json';
import championships from './en/championships.json';
import common from './en/common.json';
import games from './en/games.json';
import history from './en/history.json';
import matches from './en/matches.json';
import players from './en/players.json';
import roster from './en/roster.json';
import rules from './en/rules.json';
import settings from './en/settings.json';
import stats from './en/stats.json';
import sync from './en/sync.json';
import transfer from './en/transfer.json';
import validation from './en/validation.json';

const en = {
  auth,
  championships,
  common,
  games,
  history,
  matches,
  players,
  roster,
  rules,
  settings,
  stats,
  sync,
  transfer,
  validation,
};

type Message = string | { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

/** A numeric `count` in `values` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Form schemas use translation keys as their error messages. */
export function translateFormError(error: { message?: string } | undefined): string | undefined {
  return error?.message === undefined ? undefined : i18n.t(error.message);
}
