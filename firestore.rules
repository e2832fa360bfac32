rules_version = '2';

// Anything not allowed here is denied, to staff too. Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCallerProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token keeps its claim for up to an hour after the role is removed.
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('staff', false) == true
        && getCallerProfile().role == 'staff';
    }

    function isVip() {
      return request.auth != null && getCallerProfile().tier in ['vip', 'vip_plus'];
    }

    // 2 to 30 code points, trimmed, with no control characters, bidi overrides or
    // whitespace but spaces. \p{Z} would not do: it predates the app's Unicode.
    function isDisplayName(value) {
      return value is string
        && value.matches('[^ ].{0,28}[^ ]')
        && value.matches('[^\\p{Cc}\\x{A0}\\x{1680}\\x{2000}-\\x{200B}\\x{2028}-\\x{202F}\\x{205F}\\x{3000}\\x{FEFF}]*');
    }

    function isPushOptIn(value) {
      return value is map
        && value.size() == 3
        && value.events is bool
        && value.announcements is bool
        && value.rewards is bool;
    }

    // Rules have no loops. Only a list of strings survives a join and a split.
    function isIdList(value) {
      return value is list
        && value.size() <= 500
        && (value.size() == 0
          || (value.join(',').matches('[\\w-]{1,64}(,[\\w-]{1,64})*')
            && value.join(',').split(',') == value));
    }

    function isValidProfileUpdate(profile) {
      let changed = profile.diff(resource.data).affectedKeys();
      return changed.hasOnly(['displayName', 'pushOptIn', 'follows', 'blocks', 'acceptedHouseRules'])
        && (!('displayName' in changed) || isDisplayName(profile.displayName))
        && (!('pushOptIn' in changed) || isPushOptIn(profile.pushOptIn))
        && (!('follows' in changed) || isIdList(profile.follows))
        && (!('blocks' in changed) || isIdList(profile.blocks))
        && (!('acceptedHouseRules' in changed) || profile.acceptedHouseRules is bool);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidProfileUpdate(request.resource.data);
    }

    match /venue/catalogue {
      allow get: if true;
    }

    match /{collection}/{id} {
      allow read: if collection in ['artists', 'events', 'menuItems', 'overlays', 'perks'];
      allow read: if collection in ['reports', 'mutes', 'moderation', 'staffTotals', 'awardTallies']
        && isStaff();
    }

    match /posts/{postId} {
      allow read: if resource.data.status == 'visible' || isStaff();
    }

    match /pointTxns/{txnId} {
      allow read: if isUser(resource.data.userId) || isStaff();
    }

    match /qrTokens/{token} {
      allow get: if isUser(resource.data.userId);
    }

    match /announcements/{announcementId} {
      allow read: if resource.data.sentAt > timestamp.value(0)
        && (resource.data.audience == 'all' || isVip());
      allow read: if isStaff();
    }
  }
}
