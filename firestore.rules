rules_version = '2';

// The record shapes are in packages/domain/src/records.ts, and the limits in limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    // Sessions

    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A revoked ID token stays valid for up to an hour, so the live user document decides.
    function isSessionLive(token, user) {
      return user.active
        && token.session_version == user.session_version
        && token.session_ends_at > request.time.toMillis();
    }

    // Anyone with the public API key can get a token from a provider other than `custom`.
    function isMember() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && isSessionLive(request.auth.token, getRecord('users', request.auth.uid));
    }

    function isMemberOf(orgId) {
      return isMember() && request.auth.token.org_id == orgId;
    }

    function isAdminOf(orgId) {
      return isMemberOf(orgId) && request.auth.token.role == 'admin';
    }

    function isUser(userId) {
      return isMember() && request.auth.uid == userId;
    }

    // The server lists only members of the item's organization in `reviewer_ids`.
    function isReviewerOf(item) {
      return isMember() && request.auth.uid in item.reviewer_ids;
    }

    // Synchronization reads before it creates, and repeats a delete whose reply was lost.
    function isMissingForMember() {
      return resource == null && isMember();
    }

    // Values

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isOptionalDate(value) {
      return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // The range of an amount binds at submission, not in a draft.
    function isOptionalAmount(value) {
      return value == null || value is number;
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    // Trips and expenses

    function canReadItem(item) {
      return isUser(item.owner_id) || isReviewerOf(item);
    }

    function canEditItem(item) {
      return isUser(item.owner_id) && item.status in ['draft', 'returned'];
    }

    // Reading an absent field is an error, so each field that a predicate reads is required.
    function createsOwnDraft(itemId, typeFields) {
      let item = request.resource.data;
      return isUser(item.owner_id)
        && item.org_id == request.auth.token.org_id
        && item.keys().hasOnly(typeFields.concat([
          'id', 'org_id', 'owner_id', 'item_type', 'revision', 'created_at', 'updated_at',
          'status', 'owner_name', 'owner_department', 'assigned_approver_id',
          'assigned_approver_name', 'reviewer_ids', 'submitted_at', 'decided_by_id', 'decided_at',
          'timeline'
        ]))
        && item.id == itemId
        && isId(itemId)
        && item.revision == 1
        && item.created_at is int
        && item.updated_at is int
        && hasInitialWorkflowFields(item);
    }

    function hasInitialWorkflowFields(item) {
      return item.status == 'draft'
        && item.owner_name == null
        && item.owner_department == null
        && item.assigned_approver_id == null
        && item.assigned_approver_name == null
        && item.reviewer_ids == []
        && item.submitted_at == null
        && item.decided_by_id == null
        && item.decided_at == null
        && item.timeline == [];
    }

    function editsOwnContent(contentFields) {
      return canEditItem(resource.data)
        && changesOnly(contentFields.concat(['revision', 'updated_at']))
        && request.resource.data.revision == resource.data.revision + 1
        && request.resource.data.updated_at is int;
    }

    function discardsOwnDraft() {
      return isUser(resource.data.owner_id) && resource.data.status == 'draft';
    }

    match /travelRequests/{tripId} {
      function getContentFields() {
        return [
          'purpose', 'dest_city', 'dest_country', 'start_date', 'end_date', 'transport',
          'lodging', 'est_amount', 'unparsed_amount', 'currency', 'notes'
        ];
      }

      function hasValidContent(trip) {
        return isText(trip.purpose, 200)
          && isText(trip.dest_city, 100)
          && (trip.dest_country == null || trip.dest_country.matches('[A-Z]{2}'))
          && isOptionalDate(trip.start_date)
          && isOptionalDate(trip.end_date)
          && trip.transport in ['air', 'rail', 'car', 'other']
          && trip.lodging is bool
          && isOptionalAmount(trip.est_amount)
          && isOptionalText(trip.unparsed_amount, 40)
          && isCurrency(trip.currency)
          && isOptionalText(trip.notes, 2000);
      }

      function hasInitialTypeFields(trip) {
        return trip.item_type == 'trip' && trip.spend == [];
      }

      allow get, delete: if isMissingForMember();
      allow read: if canReadItem(resource.data);
      allow create: if createsOwnDraft(tripId, getContentFields().concat(['spend']))
        && hasInitialTypeFields(request.resource.data)
        && hasValidContent(request.resource.data);
      allow update: if editsOwnContent(getContentFields())
        && hasValidContent(request.resource.data);
      allow delete: if discardsOwnDraft();
    }

    match /expenses/{expenseId} {
      function getContentFields() {
        return [
          'trip_id', 'spent_on', 'category_id', 'amount', 'unparsed_amount', 'currency',
          'merchant', 'description'
        ];
      }

      function getServerFields() {
        return ['over_limit', 'possible_duplicate', 'category_name', 'trip_summary'];
      }

      function hasValidContent(expense) {
        return isOptionalId(expense.trip_id)
          && isOptionalDate(expense.spent_on)
          && isOptionalId(expense.category_id)
          && isOptionalAmount(expense.amount)
          && isOptionalText(expense.unparsed_amount, 40)
          && isCurrency(expense.currency)
          && isText(expense.merchant, 120)
          && isOptionalText(expense.description, 2000);
      }

      function hasInitialTypeFields(expense) {
        return expense.item_type == 'expense'
          && expense.over_limit == null
          && expense.possible_duplicate == false
          && expense.category_name == null
          && expense.trip_summary == null;
      }

      allow get, delete: if isMissingForMember();
      allow read: if canReadItem(resource.data);
      allow create: if createsOwnDraft(expenseId, getContentFields().concat(getServerFields()))
        && hasInitialTypeFields(request.resource.data)
        && hasValidContent(request.resource.data);
      allow update: if editsOwnContent(getContentFields())
        && hasValidContent(request.resource.data);
      allow delete: if discardsOwnDraft();
    }

    match /attachments/{attachmentId} {
      // The id of a discarded expense can be reused by another owner, so the owners must match.
      function reviewsExpenseOf(attachment) {
        let expense = getRecord('expenses', attachment.expense_id);
        return isReviewerOf(expense) && expense.owner_id == attachment.owner_id;
      }

      function canEditAttachment(attachment) {
        return isUser(attachment.owner_id)
          && canEditItem(getRecord('expenses', attachment.expense_id));
      }

      function isOwnOrphan(attachment) {
        return isUser(attachment.owner_id)
          && !exists(/databases/$(database)/documents/expenses/$(attachment.expense_id));
      }

      function isValidNewAttachment(attachment) {
        return attachment.keys().hasOnly([
            'id', 'org_id', 'owner_id', 'expense_id', 'object_path', 'mime', 'size_bytes',
            'uploaded', 'created_at'
          ])
          && attachment.id == attachmentId
          && isId(attachmentId)
          && attachment.org_id == request.auth.token.org_id
          && isId(attachment.expense_id)
          && attachment.object_path == 'expenses/' + attachment.expense_id + '/' + attachmentId
          && attachment.mime in ['image/jpeg', 'image/png', 'application/pdf']
          && attachment.size_bytes is int
          && attachment.size_bytes > 0
          && attachment.size_bytes <= 10 * 1024 * 1024
          && attachment.uploaded == false
          && attachment.created_at is int;
      }

      allow get, delete: if isMissingForMember();
      allow read: if isUser(resource.data.owner_id) || reviewsExpenseOf(resource.data);
      allow create: if canEditAttachment(request.resource.data)
        && isValidNewAttachment(request.resource.data);
      allow update: if canEditAttachment(resource.data)
        && changesOnly(['uploaded'])
        && request.resource.data.uploaded is bool;
      allow delete: if isOwnOrphan(resource.data) || canEditAttachment(resource.data);
    }

    match /approvals/{approvalId} {
      function getItem(approval) {
        let collection = approval.item_type == 'trip' ? 'travelRequests' : 'expenses';
        return getRecord(collection, approval.item_id);
      }

      allow read: if isUser(resource.data.owner_id) || isReviewerOf(getItem(resource.data));
    }

    // People and the organization

    match /users/{userId} {
      allow read: if isUser(userId) || isAdminOf(resource.data.org_id);
      allow update: if isUser(userId)
        && changesOnly(['phone', 'default_currency', 'push_enabled'])
        && isOptionalText(request.resource.data.phone, 40)
        && isCurrency(request.resource.data.default_currency)
        && request.resource.data.push_enabled is bool;
    }

    match /categories/{categoryId} {
      allow read: if isMemberOf(resource.data.org_id);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.user_id);
      allow update: if isUser(resource.data.user_id)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /deviceTokens/{tokenId} {
      function isOwnValidToken(record) {
        return isUser(record.user_id)
          && record.keys().hasOnly(['id', 'user_id', 'token', 'platform', 'updated_at'])
          && record.id == tokenId
          && isText(record.token, 4096)
          && record.platform in ['ios', 'android', 'web']
          && record.updated_at is int;
      }

      allow get, delete: if isMissingForMember();
      allow read, delete: if isUser(resource.data.user_id);
      allow create: if isOwnValidToken(request.resource.data);
      allow update: if isUser(resource.data.user_id) && isOwnValidToken(request.resource.data);
    }

    match /purgeRecords/{recordId} {
      allow read: if isAdminOf(resource.data.org_id);
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
