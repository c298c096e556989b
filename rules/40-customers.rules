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
