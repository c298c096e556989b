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
