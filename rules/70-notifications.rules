      // Notifications

      match /notifications/{notificationId} {
        allow read: if isUser(resource.data.userId);
        allow update: if isUser(resource.data.userId) && changesOnly(['isCleared']) && getNewData().isCleared == true;
      }
