import { findTemplate, type PlayableGame, type TemplateKey } from '../domain/games/templates';
import type { GameKind } from '../domain/records/game';
import type { IconName } from './Icon';

const ICONS_BY_KIND: Record<GameKind, IconName> = {
  card: 'cards-playing-outline',
  board: 'dice-5-outline',
  dominoes: 'dots-grid',
  custom: 'puzzle-outline',
};

const ICONS_BY_TEMPLATE: Partial<Record<TemplateKey, IconName>> = {
  mexicanTrain: 'train',
  hearts: 'cards-heart-outline',
  spades: 'cards-spade-outline',
  ginRummy: 'cards-diamond-outline',
  canasta: 'cards-outline',
  belote: 'cards-club-outline',
  uno: 'numeric-1-box-multiple-outline',
  skyjo: 'view-grid-outline',
  flip7: 'numeric-7-box-multiple-outline',
  golf: 'golf',
  scrabble: 'alpha-s-box-outline',
};

export function getGameIcon(game: Pick<PlayableGame, 'id' | 'kind'> | undefined): IconName {
  if (!game) return ICONS_BY_KIND.custom;
  const template = findTemplate(game.id);
  const templateIcon = template?.kind === game.kind ? ICONS_BY_TEMPLATE[template.key] : undefined;
  return templateIcon ?? ICONS_BY_KIND[game.kind];
}
