import auth from './auth.json';
import bids from './bids.json';
import calendar from './calendar.json';
import categories from './categories.json';
import championships from './championships.json';
import common from './common.json';
import games from './games.json';
import history from './history.json';
import matches from './matches.json';
import matchesLive from './matchesLive.json';
import matchesTab from './matchesTab.json';
import players from './players.json';
import roster from './roster.json';
import rules from './rules.json';
import settings from './settings.json';
import share from './share.json';
import stats from './stats.json';
import sync from './sync.json';
import templates from './templates.json';
import transfer from './transfer.json';
import validation from './validation.json';

export const es = {
  auth,
  bids,
  calendar,
  categories,
  championships,
  common,
  games,
  history,
  matches: { ...matches, ...matchesLive, ...matchesTab },
  players,
  roster,
  rules,
  settings,
  share,
  stats,
  sync,
  templates,
  transfer,
  validation,
};
