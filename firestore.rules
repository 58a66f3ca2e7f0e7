rules_version = '2';

// Functions create every document. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Account deletion removes users/{uid} first, which refuses a token that has not yet expired.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && exists(/databases/$(database)/documents/users/$(uid));
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isPreferencesUpdate() {
      let user = request.resource.data;
      return changesOnly(['leftHanded', 'preferFlats', 'voiceReplies'])
        && user.leftHanded is bool
        && user.preferFlats is bool
        && user.voiceReplies is bool;
    }

    // 60 is MAX_TITLE_LENGTH in packages/core.
    function isRename() {
      let title = request.resource.data.title;
      return changesOnly(['title'])
        && title is string
        && title.size() <= 60
        && title.trim().size() > 0;
    }

    function isSoftDelete() {
      return changesOnly(['deletedAt']) && request.resource.data.deletedAt == request.time;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && isPreferencesUpdate();

      match /conversations/{conversationId} {
        allow read: if isOwner(uid);
        // A repeated delete is allowed, so that a retry after a lost response succeeds.
        allow update: if isOwner(uid)
          && (isSoftDelete() || (resource.data.deletedAt == null && isRename()));

        match /messages/{messageId} {
          allow read: if isOwner(uid);
        }
      }

      match /memoryItems/{itemId} {
        allow read, delete: if isOwner(uid);
      }

      match /creditLedger/{entryId} {
        allow read: if isOwner(uid);
      }
    }

    match /creditBalances/{uid} {
      allow get: if isOwner(uid);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
