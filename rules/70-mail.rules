      // Mail. Messages stay in the mailbox. Only the paid add-on opens its summary.

      match /mail/summary {
        allow get: if isMember() && get(/databases/$(database)/documents/companies/$(companyId)).data.mailEnabled;
      }
