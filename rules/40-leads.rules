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
