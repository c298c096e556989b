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
