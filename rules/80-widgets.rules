      // Widgets

      match /widgetSnapshots/{departmentId} {
        allow get: if isInDepartment(departmentId);
      }
