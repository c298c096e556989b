rules_version = '2';

// Whatever no rule allows is denied. The Functions use the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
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

      // Calls

      match /calls/{callId} {
        // An audience holds at most one department id, and '@' plus the id of each user on the call.
        function isInAudience(viewerKeys) {
          return ('@' + request.auth.token.userId) in viewerKeys
            || (viewerKeys.hasAny(request.auth.token.departmentIds) && viewerKeys.hasAny(getAccess().departmentIds));
        }

        // A query proves only the audience that it filters on. The other three are subsets of `all`.
        allow read: if isMember() && (isInAudience(resource.data.audiences.all)
          || isInAudience(resource.data.audiences.incoming)
          || isInAudience(resource.data.audiences.outgoing)
          || isInAudience(resource.data.audiences.missed));
        // A phone listens to the call that it places before the PBX has reported it.
        allow get: if isMember() && resource == null;
      }

      match /callBacks/{callBackId} {
        allow read: if isInDepartment(resource.data.departmentId);
      }

      match /callBackCounts/{departmentId} {
        allow get: if isInDepartment(departmentId);
      }

      // Chats

      function ownsChat(chat) {
        return isInDepartment(chat.departmentId) && chat.status == 'mine' && isOwnId(chat.assigneeId);
      }

      match /chats/{chatId} {
        function setsStatus(status, assigneeId, listRank, otherFields) {
          let chat = getNewData();
          return chat.status == status && chat.assigneeId == assigneeId && chat.listRank == listRank
            && chat.waitingSince == (status == 'waiting' ? request.time : null)
            && chat.statusChangedAt == request.time && isOwnId(chat.statusChangedBy)
            && changesOnly(otherFields.concat(
              ['status', 'assigneeId', 'listRank', 'waitingSince', 'statusChangedAt', 'statusChangedBy']));
        }

        function isTakeOver() {
          return resource.data.status in ['bot', 'waiting']
            && setsStatus('mine', request.auth.token.userId, 1, ['isBotStopped']) && getNewData().isBotStopped == true;
        }

        function isHandBack() {
          return setsStatus('waiting', null, 0, []);
        }

        function isClosing() {
          return setsStatus('closed', request.auth.token.userId, 2, ['unread', 'unansweredSince'])
            && getNewData().unread == 0 && getNewData().unansweredSince == null;
        }

        function isReadMark() {
          return changesOnly(['unread']) && getNewData().unread == 0;
        }

        allow get: if resource == null && isMember();
        allow read: if isInDepartment(resource.data.departmentId);
        allow update: if isInDepartment(resource.data.departmentId) && isTakeOver();
        allow update: if ownsChat(resource.data) && (isReadMark() || isHandBack() || isClosing());

        match /messages/{messageId} {
          function hasKind(kind, fields) {
            return getNewData().kind == kind
              && hasExactKeys(getNewData(), fields.concat(['chatId', 'sender', 'agentId', 'kind', 'sentAt']));
          }

          function isCatalogCard(card, productId) {
            return isId(productId) && hasExactKeys(card, ['name', 'price', 'currency', 'imageUrl', 'url'])
              && card.diff(getCompanyDocument('products', productId)).unchangedKeys().size() == card.size();
          }

          function isNewPoll(poll) {
            return hasExactKeys(poll, ['question', 'options', 'votes']) && isText(poll.question, 200)
              && isTextList(poll.options, 6, 600) && poll.options.size() >= 2 && !('' in poll.options)
              && poll.votes == [0, 0, 0, 0, 0, 0][0:poll.options.size()];
          }

          allow read: if isInDepartment(getCompanyDocument('chats', chatId).departmentId);
          // The server writes file messages, after it has checked the upload.
          allow create: if ownsChat(getCompanyDocument('chats', chatId))
            && getNewData().chatId == chatId && getNewData().sender == 'agent' && isOwnId(getNewData().agentId)
            && getNewData().sentAt == request.time && isId(messageId)
            && ((hasKind('text', ['body']) && isText(getNewData().body, 4000))
              || (hasKind('product', ['productId', 'product']) && isCatalogCard(getNewData().product, getNewData().productId))
              || (hasKind('poll', ['poll']) && isNewPoll(getNewData().poll)));
        }
      }

      match /chatCounts/{departmentId} {
        allow get: if isInDepartment(departmentId);
      }

      match /userChatCounts/{userId} {
        allow get: if isUser(userId);
      }

      match /products/{productId} {
        allow read: if isMember();
      }

      // Customers

      // The change feed and the panel's conflict check rely on updatedAt. A tombstone is never written again.
      function isCrmWrite() {
        return getNewData().updatedAt == request.time && hasValidOperationIds()
          && (resource == null ? getNewData().deleted == false : !resource.data.deleted && getNewData().deleted is bool);
      }

      // Writing an unowned record claims it. needsReconcile makes the server recompute what it derives from the record.
      function isCrmOwnerWrite() {
        return isUser(getNewData().ownerId) && (resource == null || resource.data.ownerId in [null, getNewData().ownerId])
          && isCrmWrite() && getNewData().needsReconcile == true;
      }

      function isCurrentCustomer(customerId) {
        return isId(customerId) && getCompanyDocument('customers', customerId).deleted == false;
      }

      match /customers/{customerId} {
        function listEditableFields() {
          return ['name', 'companyName', 'phones', 'email', 'sortKey', 'searchTokens', 'ownerId', 'deleted', 'updatedAt', 'needsReconcile'];
        }

        function isValidCustomer(customer) {
          return isText(customer.name, 200) && isOptionalText(customer.companyName, 200)
            && isTextList(customer.phones, 10, 640) && !('' in customer.phones)
            && (customer.email == null || (isText(customer.email, 254) && customer.email.matches('[^ @]+@[^ @]+')))
            && (customer.phones.size() > 0 || customer.email != null)
            && isText(customer.sortKey, 400) && isTextList(customer.searchTokens, 1000, 16000);
        }

        allow read: if isMember();
        allow create: if isCrmOwnerWrite() && isValidCustomer(getNewData())
          && hasExactKeys(getNewData(), listEditableFields().concat(['createdAt']))
          && getNewData().createdAt == request.time;
        allow update: if isCrmOwnerWrite() && isValidCustomer(getNewData())
          && changesOnly(listEditableFields().concat(['operationIds']));
      }

      match /customerCounts/{countId} {
        allow get: if isMember();
      }

      match /proposals/{proposalId} {
        function listEditableFields() {
          return ['title', 'amount', 'currency', 'status', 'ownerId', 'deleted', 'updatedAt', 'needsReconcile'];
        }

        function isValidProposal(proposal) {
          return isText(proposal.title, 200) && proposal.amount.matches('[0-9]{1,12}[.][0-9]{2}')
            && proposal.currency.matches('[A-Z]{3}') && proposal.status in ['draft', 'sent', 'accepted', 'rejected'];
        }

        allow read: if isMember();
        allow create: if isCrmOwnerWrite() && isValidProposal(getNewData())
          && hasExactKeys(getNewData(), listEditableFields().concat(['customerId']))
          && isCurrentCustomer(getNewData().customerId);
        allow update: if isCrmOwnerWrite() && isValidProposal(getNewData())
          && changesOnly(listEditableFields().concat(['operationIds']));
      }

      match /activities/{activityId} {
        function listEditableFields() {
          return ['type', 'text', 'at', 'deleted', 'updatedAt'];
        }

        function isValidActivity(activity) {
          return activity.type in ['call', 'chat', 'note', 'meeting', 'email'] && isText(activity.text, 2000)
            && activity.at is timestamp;
        }

        allow read: if isMember();
        allow create: if isUser(getNewData().userId) && isCrmWrite() && isValidActivity(getNewData())
          && hasExactKeys(getNewData(), listEditableFields().concat(['customerId', 'userId']))
          && isCurrentCustomer(getNewData().customerId);
        allow update: if isUser(resource.data.userId) && isCrmWrite() && isValidActivity(getNewData())
          && changesOnly(listEditableFields().concat(['operationIds']))
          && resource.data.get('callId', null) == null;
      }

      // Leads

      match /leads/{leadId} {
        // A missing lead is readable, so that the offline queue can tell "deleted" from "denied".
        allow get: if isMember() && resource == null;
        allow read: if isInDepartment(resource.data.departmentId);

        function isStatusStep() {
          return getNewData().status == resource.data.status
            || getNewData().status in {
              'new': ['contacted'], 'contacted': ['qualified'], 'qualified': ['won', 'lost']
            }.get(resource.data.status, []);
        }

        // A won or lost lead has no follow-up. A new follow-up time schedules its reminder.
        function hasValidFollowUp() {
          return (getNewData().followUpAt == null
              || (getNewData().followUpAt is timestamp && !(getNewData().status in ['won', 'lost'])))
            && (getNewData().reminderAt == getNewData().followUpAt
              || !getNewData().diff(resource.data).affectedKeys().hasAny(['followUpAt', 'reminderAt']));
        }

        // Every edit leaves its author as the assignee, so the first edit of an unowned lead claims it.
        allow update: if isInDepartment(resource.data.departmentId)
          && (resource.data.assigneeId == null || isOwnId(resource.data.assigneeId))
          && isOwnId(getNewData().assigneeId)
          && changesOnly(['assigneeId', 'status', 'followUpAt', 'reminderAt', 'updatedAt', 'operationIds'])
          && isStatusStep() && hasValidFollowUp() && hasValidOperationIds()
          && getNewData().updatedAt == request.time;

        match /notes/{noteId} {
          function canReadLead() {
            return isMember() && isInDepartment(getCompanyDocument('leads', leadId).departmentId);
          }

          allow read: if canReadLead();
          allow create: if canReadLead()
            && hasExactKeys(getNewData(), ['leadId', 'authorId', 'text', 'createdAt'])
            && getNewData().leadId == leadId && isOwnId(getNewData().authorId)
            && isText(getNewData().text, 2000) && getNewData().createdAt == request.time;
        }
      }

      match /leadCounts/{status}/byDepartment/{departmentId} {
        allow read: if isInDepartment(departmentId);
      }

      // Calendar

      match /events/{eventId} {
        function listEditableFields() {
          return ['title', 'start', 'end', 'assigneeId', 'customerId', 'createdBy', 'declinedBy', 'deleted', 'updatedAt'];
        }

        // An event stays editable after its assignee or its customer has been deleted.
        function keepsField(field) {
          return resource != null && resource.data[field] == getNewData()[field];
        }

        function isValidEvent(event) {
          return isText(event.title, 200) && event.declinedBy == null
            && event.start is timestamp && event.end is timestamp && event.end > event.start
            && (keepsField('assigneeId') || (isId(event.assigneeId) && getCompanyDocument('users', event.assigneeId).deleted == false))
            && (keepsField('customerId') || event.customerId == null || isCurrentCustomer(event.customerId));
        }

        allow read: if isMember();
        allow create: if isUser(getNewData().createdBy) && isCrmWrite() && isValidEvent(getNewData())
          && hasExactKeys(getNewData(), listEditableFields());
        // Writing an unowned event claims it.
        allow update: if isUser(getNewData().createdBy) && resource.data.createdBy in [null, getNewData().createdBy]
          && isCrmWrite() && isValidEvent(getNewData()) && changesOnly(listEditableFields().concat(['operationIds']));
      }

      match /eventSummaries/{summaryId} {
        allow read: if isMember();
      }

      // Team

      function isThreadMember(thread) {
        return (isMember() && request.auth.token.userId in thread.memberIds) || isInDepartment(thread.departmentId);
      }

      match /threads/{threadId} {
        allow get: if resource == null && isMember();
        allow read: if isThreadMember(resource.data);

        match /messages/{messageId} {
          allow read: if isThreadMember(getCompanyDocument('threads', threadId));
          allow create: if isThreadMember(getCompanyDocument('threads', threadId)) && isId(messageId)
            && hasExactKeys(getNewData(), ['threadId', 'authorId', 'text', 'sentAt'])
            && getNewData().threadId == threadId && isOwnId(getNewData().authorId)
            && isText(getNewData().text, 4000) && getNewData().sentAt == request.time;
        }
      }

      match /users/{userId}/readMarks/{threadId} {
        function isOwnReadMark() {
          return isUser(userId) && isThreadMember(getCompanyDocument('threads', threadId))
            && hasExactKeys(getNewData(), ['readAt', 'unreadCount'])
            && getNewData().unreadCount == 0 && getNewData().readAt <= request.time;
        }

        allow read: if isUser(userId);
        allow create: if isOwnReadMark();
        // A mark that arrives late must not clear the messages delivered in the meantime.
        allow update: if isOwnReadMark()
          && getNewData().readAt >= resource.data.get('lastDeliveredAt', resource.data.readAt);
      }

      // Mail. Messages stay in the mailbox. Only the paid add-on opens its summary.

      match /mail/summary {
        allow get: if isMember() && get(/databases/$(database)/documents/companies/$(companyId)).data.mailEnabled;
      }

      // Notifications

      match /notifications/{notificationId} {
        allow read: if isUser(resource.data.userId);
        allow update: if isUser(resource.data.userId) && changesOnly(['isCleared']) && getNewData().isCleared == true;
      }

      // Traffic

      match /traffic/{date} {
        allow read: if isMember();
      }

      match /departments/{departmentId}/traffic/{date} {
        allow read: if hasRole('manager') && isInDepartment(departmentId);
      }

      // Widgets

      match /widgetSnapshots/{departmentId} {
        allow get: if isInDepartment(departmentId);
      }
    }
  }
}
