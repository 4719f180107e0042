import { parseImportFile } from '..';

// Each id is the one under which version 1 stored the file's first match.
test.each([
  [
    'a plain sheet',
    'Date,Game,Mia,Noé\n2025-03-04,Uno,30,20\n',
    'e2e3f329-e657-59e4-b781-61eaf9132437',
  ],
  [
    'a row per player',
    'Date,Game,Player,Score\n2025-03-04,Uno,Mia,30\n2025-03-04,Uno,Noé,20\n',
    'e2e3f329-e657-59e4-b781-61eaf9132437',
  ],
  [
    'a formula as a player',
    'Date,Mia,Noé,Abs. Gap\n2025-03-04,30,20,10\n',
    'e599d188-c889-524a-9d8c-8f38d1a8ce42',
  ],
  [
    'seats as players',
    'Date,Red player,Red points,Blue player,Blue points\n2025-03-04,Mia,30,Noé,20\n',
    '63cf9142-676e-5653-9d6f-63fb42c8ab47',
  ],
  [
    'each round as a match',
    'Date,Round,Mia,Noé\n2025-03-04,1,25,0\n2025-03-04,2,5,20\n',
    '726d6fec-6735-592d-a8f9-2696811cb77d',
  ],
  [
    'no game under Title',
    'Date,Title,Mia,Noé\n2025-03-04,Uno,30,20\n',
    '0edae392-e2f9-5e33-9e05-fb621efb881c',
  ],
  [
    'a BG Stats play without a UUID',
    '{"players":[{"id":1,"name":"Mia"},{"id":2,"name":"Noé"}],"games":[{"id":1,"name":"Uno"}],"plays":[{"gameRefId":1,"playDate":"2025-03-04","playerScores":[{"playerRefId":1,"score":"30"},{"playerRefId":2,"score":"20"}]}]}',
    '75a435a0-8aa6-5f3e-877e-9961f05701af',
  ],
])('recognises a file in which version 1 read %s', (_name, text, storedId) => {
  const [{ id, formerId }] = parseImportFile(text).matches;
  expect([id, formerId]).toContain(storedId);
});
