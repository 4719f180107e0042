import { parseHandDraft, serializeHandDraft } from './bidsDraftStorage';

const DRAFT = {
  bids: { 'a-0': { bid: 0, isBlind: true }, 'a-1': { bid: 4 } },
  tricks: { 'a-0': 0, 'a-1': 5 },
  bonuses: { 'a-1': -10 },
};

test('parseHandDraft is the inverse of serializeHandDraft', () => {
  expect(parseHandDraft(serializeHandDraft(DRAFT, undefined), undefined)).toEqual(DRAFT);
});

test('a stored draft drops the tricks that were saved on another device since', () => {
  const round = { scores: {}, tricks: { 'a-0': { tricks: 2 } } };

  expect(parseHandDraft(serializeHandDraft(DRAFT, undefined), round).tricks).toEqual({ 'a-1': 5 });
});
