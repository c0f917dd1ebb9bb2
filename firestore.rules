rules_version = '2';

// Whatever no rule allows is denied: checkpoints, reminderDeliveries, magicLinks, rateLimits,
// tokenRevocations and deletedAccounts are only for the server. Lengths repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    match /users/{userId} {
      allow get: if isActiveUser(userId);
      allow create: if isActiveUser(userId) && isValidProfile(request.resource.data);
      allow update: if isActiveUser(userId) && isValidProfile(request.resource.data)
        && !getChangedFields().hasAny(['createdAt']);
    }

    match /memories/{id} {
      allow read: if canReadRecord();
      allow create, update: if isOwnerWrite(id) && isTombstone(request.resource.data);
      allow create: if isOwnerWrite(id) && isValidNewMemory(request.resource.data);
      allow update: if isOwnerWrite(id) && isValidMemoryEdit(request.resource.data);
    }

    match /corrections/{id} {
      allow read: if canReadRecord();
      allow create: if isOwnerWrite(id)
        && isNewRecord(['memoryId', 'sectionIndex'], ['text'])
        && isValidCorrection(request.resource.data);
      allow update: if isOwnerWrite(id)
        && isRecordEdit(['text'])
        && isValidCorrection(request.resource.data);
    }

    match /tasks/{id} {
      allow read: if canReadRecord();
      allow create, update: if isOwnerWrite(id) && isTombstone(request.resource.data);
      allow create: if isOwnerWrite(id)
        && isNewRecord([], getTaskFields())
        && isValidTask(request.resource.data);
      allow update: if isOwnerWrite(id)
        && isRecordEdit(getTaskFields())
        && isValidTask(request.resource.data);
    }

    match /questions/{id} {
      allow read: if canReadRecord();
      allow create, update: if isOwnerWrite(id) && isTombstone(request.resource.data);
    }

    match /mediaFiles/{id} {
      allow read: if isActiveUser(resource.data.userId);
    }

    match /textParts/{id} {
      allow read: if isActiveUser(resource.data.userId);
    }

    match /chunks/{id} {
      allow read: if isActiveUser(resource.data.userId);
    }

    // Ownership

    // An ID token stays valid for up to an hour after it is revoked or its account is deleted.
    function isActiveUser(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid))
        && !isTokenRevoked();
    }

    function isTokenRevoked() {
      let revocationPath = /databases/$(database)/documents/tokenRevocations/$(request.auth.uid);
      return exists(revocationPath)
        && request.auth.token.auth_time < get(revocationPath).data.revokedAtSec;
    }

    // A transaction reads a record before it creates it, so a missing record is readable.
    function canReadRecord() {
      return request.method == 'get' && resource == null
        ? isActiveUser(request.auth.uid)
        : isActiveUser(resource.data.userId);
    }

    // A tombstone cannot be written to, so a deleted record never returns.
    function isOwnerWrite(id) {
      let data = request.resource.data;
      return isActiveUser(data.userId)
        && (resource == null
          || (resource.data.userId == data.userId && resource.data.deletedAt == null))
        && data.id == id
        && isId(id)
        && data.serverUpdatedAt == request.time;
    }

    // Synced records

    function isTombstone(data) {
      return data.deletedAt is int
        && data.keys().hasOnly(['id', 'userId', 'deletedAt', 'serverUpdatedAt']);
    }

    function isNewRecord(fixedFields, editableFields) {
      let data = request.resource.data;
      let fields = ['id', 'userId', 'createdAt', 'deletedAt'].concat(fixedFields);
      return data.keys().hasOnly(fields.concat(editableFields).concat(getSyncFields()))
        && data.createdAt is int
        && data.deletedAt == null
        && hasValidSyncFields(data, editableFields);
    }

    function isRecordEdit(editableFields) {
      return getChangedFields().hasOnly(editableFields.concat(getSyncFields()))
        && hasValidSyncFields(request.resource.data, editableFields);
    }

    function getSyncFields() {
      return ['updatedAt', 'serverUpdatedAt', 'fieldUpdatedAt', 'recentChangeIds'];
    }

    // Rules have no loops, so the elements of a list are checked in their joined form.
    function hasValidSyncFields(data, editableFields) {
      let timestamps = data.get('fieldUpdatedAt', {});
      return data.updatedAt is int
        && timestamps.keys().hasOnly(editableFields)
        && timestamps.values().join(',').matches('(-?[0-9]{1,16}(,|$))*')
        && data.get('recentChangeIds', []).join(',').matches('([0-9a-z]{1,16}(,|$)){0,20}');
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Memories

    function isValidNewMemory(data) {
      return isNewRecord(
          ['kind', 'mediaIds', 'mediaMime', 'fileName', 'durationSec', 'transcript',
            'extractedText', 'pageCount', 'progress', 'errorMessage', 'failedStep'],
          getEditableMemoryFields())
        && hasValidMemoryContent(data)
        && hasValidMedia(data)
        && data.status == 'processing'
        && data.revision == 1
        && [data.transcript, data.extractedText, data.pageCount, data.progress, data.errorMessage,
            data.failedStep].hasOnly([null]);
    }

    // A new title or body must be embedded again. A failed memory waits for Retry instead.
    function isValidMemoryEdit(data) {
      let changedFields = getChangedFields();
      let restartsProcessing = data.status == 'processing'
        && data.revision == resource.data.revision + 1;
      let keepsStatus = !changedFields.hasAny(['status', 'revision'])
        && (data.status == 'failed' || !changedFields.hasAny(['title', 'body']));
      return isRecordEdit(getEditableMemoryFields())
        && hasValidMemoryContent(data)
        && (restartsProcessing || keepsStatus);
    }

    function getEditableMemoryFields() {
      return ['title', 'area', 'body', 'status', 'revision'];
    }

    function hasValidMemoryContent(data) {
      return (data.title == null || isText(data.title, 1, 200))
        && isArea(data.area)
        && (data.kind == 'note' ? isText(data.body, 1, 20000) : data.body == null);
    }

    function hasValidMedia(data) {
      let audioMimes = ['audio/aac', 'audio/mp4', 'audio/webm'];
      let mimesByKind = {
        'note': [null],
        'voice': audioMimes,
        'meeting': audioMimes,
        'photo': ['image/jpeg'],
        'scan': ['image/jpeg'],
        'document': ['application/pdf', 'text/plain',
          'application/vnd.openxmlformats-officedocument.wordprocessingml.document']
      };
      return data.mediaMime in mimesByKind[data.kind]
        && (data.kind == 'note' ? data.mediaIds == [] : isIdList(data.mediaIds, 30))
        && (data.fileName == null || isText(data.fileName, 1, 255))
        && (data.durationSec == null || (data.durationSec is int && data.durationSec >= 0));
    }

    // Corrections

    function isValidCorrection(data) {
      return isId(data.memoryId)
        && data.sectionIndex is int
        && data.sectionIndex >= 0
        && data.id == data.memoryId + '_' + string(data.sectionIndex)
        && isText(data.text, 0, 20000)
        && isOwnLiveMemory(data.memoryId);
    }

    function isOwnLiveMemory(memoryId) {
      let memory = get(/databases/$(database)/documents/memories/$(memoryId)).data;
      return memory.userId == request.auth.uid && memory.deletedAt == null;
    }

    // Tasks

    function getTaskFields() {
      return ['memoryId', 'title', 'note', 'area', 'dueAt', 'remindOffsetMin', 'reminderId',
        'snoozedUntil', 'done', 'doneAt'];
    }

    function isValidTask(data) {
      return (data.memoryId == null || isId(data.memoryId))
        && isText(data.title, 1, 200)
        && (data.note == null || isText(data.note, 0, 20000))
        && isArea(data.area)
        && (data.dueAt == null || data.dueAt is int)
        && data.remindOffsetMin in [null, 0, 10, 60, 1440]
        && (data.reminderId == null || isText(data.reminderId, 1, 512))
        && (data.snoozedUntil == null || data.snoozedUntil is int)
        && data.done is bool
        && (data.doneAt == null || data.doneAt is int);
    }

    // Profiles

    function isValidProfile(data) {
      return data.keys().hasOnly(['id', 'userId', 'email', 'createdAt', 'pushToken',
          'reminderEmailsEnabled', 'timeZone'])
        && data.id == request.auth.uid
        && data.userId == request.auth.uid
        && data.email == request.auth.token.email
        && data.createdAt is int
        && (data.pushToken == null || isText(data.pushToken, 1, 4096))
        && data.reminderEmailsEnabled is bool
        && isText(data.timeZone, 1, 64);
    }

    // Values

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isIdList(ids, maxCount) {
      let joinedIds = ids.join(',');
      return ids.size() <= maxCount
        && joinedIds.split(',') == ids
        && joinedIds.matches('([A-Za-z0-9][A-Za-z0-9_-]{0,127}(,|$))+');
    }

    function isArea(value) {
      return value in ['school', 'home', 'family', 'health', 'work', 'money', 'ideas', 'none'];
    }
  }
}
