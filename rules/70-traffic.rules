      // Traffic

      match /traffic/{date} {
        allow read: if isMember();
      }

      match /departments/{departmentId}/traffic/{date} {
        allow read: if hasRole('manager') && isInDepartment(departmentId);
      }
