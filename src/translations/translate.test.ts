import { translate } from './translate';

test.each(['%{lastName}', '{{lastName}}', '$& _#$#_'])('the value %s stays text', (names) => {
  expect(translate('common.nameList', { names, lastName: 'Ben' })).toBe(`${names} and Ben`);
});
