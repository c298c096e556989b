    // Claims outlive a relink, a removal or a change of role, so each check also consults access/{uid}.
    function getAccess() {
      return get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
    }

    function getNewData() {
      return request.resource.data;
    }

    function isOwnId(userId) {
      return userId == request.auth.token.userId;
    }

    function changesOnly(fields) {
      return getNewData().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactKeys(map, fields) {
      return map.keys().hasAll(fields) && map.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_.:@-]{0,63}');
    }

    // Rules cannot loop. Joining and splitting gives the list back only when every element is a string.
    function isTextList(value, maxCount, maxTotalLength) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0 || (value.join('\n').split('\n') == value && value.join('').size() <= maxTotalLength));
    }

    // The offline queue records its last edits' ids on each document that it updates.
    function hasValidOperationIds() {
      return isTextList(getNewData().get('operationIds', []), 10, 360);
    }

    match /access/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid
        && resource.data.deviceId == request.auth.token.deviceId;
    }

    match /companies/{companyId} {
      function isMember() {
        return request.auth != null && request.auth.token.companyId == companyId
          && getAccess().deviceId == request.auth.token.deviceId;
      }

      function isUser(userId) {
        return isMember() && isOwnId(userId);
      }

      function hasRole(role) {
        return isMember() && request.auth.token.role == role && getAccess().role == role;
      }

      function isInDepartment(departmentId) {
        return isMember() && departmentId in request.auth.token.departmentIds
          && departmentId in getAccess().departmentIds;
      }

      function getCompanyDocument(collection, id) {
        return get(/databases/$(database)/documents/companies/$(companyId)/$(collection)/$(id)).data;
      }

      allow get: if isMember();

      // Directory

      match /users/{userId} {
        function isNotificationSettings(settings) {
          return hasExactKeys(settings, ['calls', 'chats', 'leads', 'team']) && settings.values().hasOnly([true, false]);
        }

        allow read: if isMember();
        allow update: if isUser(userId)
          && changesOnly(['language', 'availability', 'notificationSettings', 'favoriteIds', 'isOnline', 'hasMicrophone'])
          && getNewData().language in ['tr', 'en', 'fr']
          && getNewData().availability in ['available', 'break', 'off_shift']
          && isNotificationSettings(getNewData().notificationSettings)
          && isTextList(getNewData().favoriteIds, 4, 256)
          && getNewData().isOnline is bool
          && getNewData().hasMicrophone is bool;
      }

      match /departments/{departmentId} {
        allow read: if isMember();
      }

      match /extensions/{extensionId} {
        allow read: if hasRole('admin');
        allow get: if isUser(resource.data.userId);
        allow update: if isUser(resource.data.userId) && changesOnly(['status'])
          && getNewData().status in ['registered', 'offline'];
      }

      match /heartbeats/{userId} {
        allow create, update: if isUser(userId) && getNewData() == { 'at': request.time };
      }
