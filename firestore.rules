rules_version = '2';

// A record that passes its schema in src/domain/records passes these rules. They hold no conflict
// check and no lookup.
service cloud.firestore {
  // The SDK sends JavaScript's -0 as a float.
  function isInteger(value, minimum, maximum) {
    return (value is int || value == 0) && value >= minimum && value <= maximum;
  }

  function isOptionalInteger(value, minimum, maximum) {
    return value == null || isInteger(value, minimum, maximum);
  }

  function isTimestamp(value) {
    return isInteger(value, 0, 253402214400000);
  }

  function isRevision(value) {
    return value is int && value >= 1 && value <= 9007199254740991;
  }

  // A regular expression counts code points, as the schemas do; size() counts UTF-16 units.
  function isName(value, maxLength) {
    return value is string && value.matches('(?s).{1,' + string(maxLength) + '}');
  }

  function isId(value) {
    return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
  }

  function isOptionalId(value) {
    return value == null || isId(value);
  }

  function isList(value, minSize, maxSize) {
    return value is list && value.size() >= minSize && value.size() <= maxSize;
  }

  function getRuleFields() {
    return [
      'winRule', 'targetScore', 'roundLimit', 'allowNegative', 'roundMin', 'roundMax',
      'lossThreshold', 'requiresSingleWinner', 'expectedRoundSums', 'scoreSheet', 'tieBreakHint'
    ];
  }

  function hasGameRules(data) {
    return data.winRule in [
        'highest_at_target', 'lowest_at_end', 'highest_after_rounds', 'highest_open_ended',
        'lowest_open_ended'
      ]
      && isOptionalInteger(data.targetScore, 1, 100000)
      && isOptionalInteger(data.roundLimit, 1, 500)
      && data.allowNegative is bool
      && isOptionalInteger(data.roundMin, -9999, 9999)
      && isOptionalInteger(data.roundMax, -9999, 9999)
      && isOptionalInteger(data.lossThreshold, -100000, 100000)
      && data.requiresSingleWinner is bool
      && isList(data.expectedRoundSums, 0, 10)
      && data.scoreSheet.kind in ['rounds', 'turns', 'counter', 'bids', 'categories']
      && data.get('tieBreakHint', {}) is map;
  }

  function hasGameSetup(data) {
    return isId(data.gameId)
      && data.mode in ['individual', 'teams']
      && data.ruleSnapshot.keys().hasOnly(getRuleFields())
      && hasGameRules(data.ruleSnapshot);
  }

  function hasOnlyFields(data, ownFields) {
    return data.keys().hasOnly(
      ownFields.concat([
        'id', 'ownerId', 'schemaVersion', 'updatedAt', 'baseUpdatedAt', 'editedAt', 'deleted',
        'revision'
      ])
    );
  }

  function isPlayer(data) {
    return hasOnlyFields(data, ['name', 'color', 'icon', 'archived', 'createdAt', 'mergedIntoId'])
      && isOptionalId(data.get('icon', null))
      && isName(data.name, 30)
      && data.color is string && data.color.matches('#[0-9A-Fa-f]{6}')
      && data.archived is bool
      && isTimestamp(data.createdAt)
      && isOptionalId(data.mergedIntoId);
  }

  function isTeam(data) {
    return hasOnlyFields(data, ['name', 'hasSuggestedName', 'memberIds', 'archived', 'mergedIntoId'])
      && data.get('hasSuggestedName', false) is bool
      && isName(data.name, 30)
      && isList(data.memberIds, 2, 6)
      && data.archived is bool
      && isOptionalId(data.mergedIntoId);
  }

  function isGame(data) {
    return hasOnlyFields(data, getRuleFields().concat([
        'name', 'kind', 'cover', 'archived', 'mergedIntoId', 'teamsAllowed', 'defaultMode',
        'playerCount'
      ]))
      && isName(data.name, 100)
      && data.kind in ['card', 'board', 'dominoes', 'custom']
      && data.archived is bool
      && data.get('cover', {}) is map
      && isOptionalId(data.mergedIntoId)
      && data.teamsAllowed is bool
      && data.get('defaultMode', 'teams') in ['individual', 'teams']
      && data.get('playerCount', {}) is map
      && hasGameRules(data);
  }

  function isChampionship(data) {
    return hasOnlyFields(data, [
        'name', 'gameId', 'ruleSnapshot', 'mode', 'createdAt', 'entrantIds', 'format', 'scoring',
        'decisions', 'entrantChanges', 'pairings'
      ])
      && isName(data.name, 100)
      && hasGameSetup(data)
      && isTimestamp(data.createdAt)
      && isList(data.entrantIds, 3, 64)
      && data.format is map
      && data.scoring is map
      && data.decisions is map
      && data.entrantChanges is map
      && data.pairings is map;
  }

  // `notes` has up to 2,000 code points of 2 UTF-16 units each. Merging can exceed any limit on
  // `rounds` and `participants`, so only the document size limit applies to them.
  function isMatch(data) {
    return hasOnlyFields(data, [
        'gameId', 'ruleSnapshot', 'mode', 'startedAt', 'notes', 'championshipId', 'fixtureId',
        'participants', 'rounds', 'status', 'endedAt', 'winnerParticipantIds', 'isWinnerManual',
        'isForfeit', 'durationMs', 'reopenedAt', 'manualRanks', 'removedParticipants', 'seatOrder',
        'firstDealer', 'notice', 'deletedBy'
      ])
      && hasGameSetup(data)
      && isTimestamp(data.startedAt)
      && data.notes is string && data.notes.size() <= 4000
      && isOptionalId(data.championshipId)
      && isOptionalId(data.fixtureId)
      && data.participants is list && data.participants.size() >= 2
      && data.get('removedParticipants', []) is list
      && data.get('seatOrder', []) is list
      && data.get('firstDealer', {}) is map
      && data.rounds is list
      && data.status in ['active', 'finished', 'abandoned']
      && (data.endedAt == null || isTimestamp(data.endedAt))
      && data.winnerParticipantIds is list
      && data.isWinnerManual is bool
      && data.isForfeit is bool
      && (data.durationMs == null || isTimestamp(data.durationMs))
      && isTimestamp(data.get('reopenedAt', 0))
      && data.get('manualRanks', {}) is map
      && data.get('notice', 'revived') in ['revived', 'winnerChanged']
      && data.get('deletedBy', 'restore') in ['restore', 'importUndo'];
  }

  match /databases/{database}/documents/users/{ownerId} {
    function isOwner() {
      return request.auth != null && request.auth.uid == ownerId;
    }

    function isOwnRecord(data, id) {
      return isOwner()
        && data.id == id
        && data.ownerId == ownerId
        && data.schemaVersion == 2
        && isTimestamp(data.updatedAt)
        && isTimestamp(data.get('baseUpdatedAt', 0))
        && data.get('editedAt', {}) is map
        && data.deleted is bool
        && isRevision(data.revision);
    }

    // One writer's entry is set, and others are evicted only to keep the limit of 100.
    function hasOneNewEntry(lastCommits, previousCommits) {
      let changes = lastCommits.diff(previousCommits);
      return changes.addedKeys().size() + changes.changedKeys().size() == 1
        && lastCommits.size() <= 100
        && (changes.removedKeys().size() == 0 || lastCommits.size() == 100);
    }

    // A commit sets `revision`, and one writer's entry of `lastCommits` to the same value. Any other
    // field of the account, such as `isDeleting`, a role or a plan, belongs to the server.
    function isCommit(data, previousData) {
      return isOwner()
        && !previousData.get('isDeleting', false)
        && data.diff(previousData).affectedKeys().hasOnly(['revision', 'lastCommits'])
        && isRevision(data.revision)
        && hasOneNewEntry(data.lastCommits, previousData.get('lastCommits', {}))
        && data.revision in data.lastCommits.values();
    }

    allow get: if isOwner();
    allow create: if isCommit(request.resource.data, {});
    allow update: if isCommit(request.resource.data, resource.data);

    match /players/{id} {
      allow read: if isOwner();
      allow create, update: if isOwnRecord(request.resource.data, id)
        && isPlayer(request.resource.data);
    }

    match /teams/{id} {
      allow read: if isOwner();
      allow create, update: if isOwnRecord(request.resource.data, id)
        && isTeam(request.resource.data);
    }

    match /games/{id} {
      allow read: if isOwner();
      allow create, update: if isOwnRecord(request.resource.data, id)
        && isGame(request.resource.data);
    }

    match /championships/{id} {
      allow read: if isOwner();
      allow create, update: if isOwnRecord(request.resource.data, id)
        && isChampionship(request.resource.data);
    }

    match /matches/{id} {
      allow read: if isOwner();
      allow create, update: if isOwnRecord(request.resource.data, id)
        && isMatch(request.resource.data);
    }

    // Only Cloud Functions write backups, and only they access the chunks below them.
    match /backups/{id} {
      allow read: if isOwner();
    }
  }
}
