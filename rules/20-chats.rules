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
