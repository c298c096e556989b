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
