rules_version = '2';

// The limits here repeat those of the schemas in src/domain; test/rules checks that they agree.
// No rule rejects a record for arriving late: a phone can be offline for days.
service cloud.firestore {
  match /databases/{database}/documents {

    // Roles. Anyone can create an Auth account, so being signed in grants nothing.

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isController() {
      return request.auth != null && request.auth.token.get('role', null) == 'controller';
    }

    function getDriverPath(driverId) {
      return /databases/$(database)/documents/drivers/$(driverId);
    }

    function isActiveAccount(driver) {
      return driver.approved == true && driver.deletionRequestedAt == null;
    }

    function isActiveDriver() {
      return request.auth != null && isActiveAccount(get(getDriverPath(request.auth.uid)).data);
    }

    function isOwner(driverId) {
      return isUser(driverId) && isActiveDriver();
    }

    // The app reads a refused document to learn whether it is stored, so a missing one is readable.
    function isOwnOrMissingDocument() {
      return resource == null ? isActiveDriver() : isOwner(resource.data.driverId);
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isRemoteKey(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}[.](jpg|svg)');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // The maximum leaves the server room to add 1 within JavaScript's safe integers.
    function isRevision(value) {
      return isIntegerInRange(value, 0, 9007199254740990);
    }

    function isCoordinatePair(lat, lng) {
      return isNumberInRange(lat, -90, 90) && isNumberInRange(lng, -180, 180);
    }

    function isOptionalCoordinatePair(lat, lng) {
      return (lat == null && lng == null) || isCoordinatePair(lat, lng);
    }

    function isPosition(data) {
      return isCoordinatePair(data.lat, data.lng)
        && data.accuracyM is number && data.accuracyM >= 0
        && data.capturedAt is timestamp;
    }

    // Updates

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The app repeats a write whose acknowledgement was lost.
    function isOwnerReplay() {
      return isOwner(resource.data.driverId) && request.resource.data == resource.data;
    }

    // A delayed request carries an older revision, so it cannot overwrite a newer value.
    function hasGreaterRevision(key) {
      return isRevision(request.resource.data[key]) && request.resource.data[key] > resource.data[key];
    }

    // An acceptance and its first milestone can share a batch, hence getAfter.
    function getBooking(bookingId) {
      return getAfter(/databases/$(database)/documents/bookings/$(bookingId)).data;
    }

    function isForOwnBooking(data) {
      return isOwner(data.driverId)
        && isId(data.bookingId)
        && getBooking(data.bookingId).driverId == data.driverId;
    }

    // Rules cannot search the stops array, so the server stores stopKinds, a map of stop id to kind.
    function isForAcceptedStop(data, stopKind) {
      let booking = getBooking(data.bookingId);
      return booking.offerResponse == 'accepted'
        && booking.cancelledAt == null
        && booking.stopKinds[data.stopId] == stopKind;
    }

    match /drivers/{driverId} {
      // The 7 days are Extended's 72 hours plus a tolerance for a phone clock that runs ahead.
      function isValidAvailability(data) {
        return data.availability == 'unavailable'
          ? data.availabilityUntil == null
          : data.availability in ['available', 'extended']
            && data.availabilityUntil is timestamp
            && data.availabilityUntil <= request.time + duration.value(7, 'd');
      }

      function isUnchangedOrNewer(valueKeys, revisionKey) {
        return !getChangedKeys().hasAny(valueKeys.concat([revisionKey]))
          || hasGreaterRevision(revisionKey);
      }

      function isSettingsUpdate(data) {
        return getChangedKeys().hasOnly([
            'availability', 'availabilityUntil', 'availabilityRevision',
            'trackingOn', 'trackingRevision', 'preferredNavApp', 'navAppRevision'
          ])
          && isUnchangedOrNewer(['availability', 'availabilityUntil'], 'availabilityRevision')
          && isUnchangedOrNewer(['trackingOn'], 'trackingRevision')
          && isUnchangedOrNewer(['preferredNavApp'], 'navAppRevision')
          && isValidAvailability(data)
          && data.trackingOn is bool
          && data.preferredNavApp in ['system', 'google', 'waze', 'apple'];
      }

      // The request ends the driver's write access, so its revisions need not be the greatest.
      function isDeletionRequest(data) {
        return getChangedKeys().hasOnly([
            'deletionRequestedAt', 'availability', 'availabilityUntil', 'availabilityRevision',
            'trackingOn', 'trackingRevision'
          ])
          && data.deletionRequestedAt == request.time
          && data.availability == 'unavailable'
          && data.availabilityUntil == null
          && isRevision(data.availabilityRevision)
          && data.trackingOn == false
          && isRevision(data.trackingRevision);
      }

      allow get: if isController() || isUser(driverId);
      allow list: if isController() || isUser(resource.data.authId);
      allow update: if isUser(driverId)
        && isActiveAccount(resource.data)
        && (isSettingsUpdate(request.resource.data) || isDeletionRequest(request.resource.data));
    }

    match /driverProfiles/{driverId} {
      allow read: if isController() || isActiveDriver();
    }

    match /driverLocations/{driverId} {
      function isValidLocation(data) {
        return hasExactKeys(data, [
            'driverId', 'lat', 'lng', 'accuracyM', 'capturedAt', 'revision', 'receivedAt'
          ])
          && data.driverId == driverId
          && isPosition(data)
          && isRevision(data.revision)
          && data.receivedAt == request.time;
      }

      allow get: if isController() || isOwner(driverId);
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isOwner(driverId) && isValidLocation(request.resource.data);
      // A replay changes only receivedAt, and must not fail the fixes in its batch.
      allow update: if isOwner(driverId)
        && isValidLocation(request.resource.data)
        && (hasGreaterRevision('revision') || getChangedKeys().hasOnly(['receivedAt']));
    }

    match /locationFixes/{fixId} {
      function isValidFix(data) {
        return isId(fixId)
          && hasExactKeys(data, ['driverId', 'lat', 'lng', 'accuracyM', 'capturedAt'])
          && isPosition(data);
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isOwner(request.resource.data.driverId) && isValidFix(request.resource.data);
      allow update: if isOwnerReplay();
    }

    match /journeys/{journeyId} {
      function isValidJourney(data) {
        return data.keys().hasOnly([
            'driverId', 'originText', 'originLat', 'originLng', 'destText', 'destLat', 'destLng',
            'departAt', 'vehicleType', 'capacityKg', 'capacityPallets', 'createdAt', 'updatedAt',
            'deleted', 'revision', 'linkedBookingIds'
          ])
          && isText(data.originText, 0, 200)
          && isOptionalCoordinatePair(data.originLat, data.originLng)
          && isText(data.destText, 0, 200)
          && isOptionalCoordinatePair(data.destLat, data.destLng)
          && data.departAt is timestamp
          && data.vehicleType in [
            'small_van', 'swb_van', 'mwb_van', 'lwb_van', 'xlwb_van', 'luton',
            'rigid_7_5t', 'rigid_18t', 'rigid_26t', 'artic'
          ]
          && isNumberInRange(data.capacityKg, 0, 44000)
          && isIntegerInRange(data.capacityPallets, 0, 66)
          && data.createdAt is timestamp
          && data.updatedAt is timestamp
          && data.deleted is bool
          && isRevision(data.revision)
          && (data.deleted ? data.get('linkedBookingIds', []) == [] : isValidRoute(data));
      }

      // departAt is compared with updatedAt, not request.time, so that a late replay passes.
      function isValidRoute(data) {
        let origin = [data.originText, data.originLat, data.originLng];
        let destination = [data.destText, data.destLat, data.destLng];
        return (data.destText == '' || destination != origin)
          && data.departAt >= data.updatedAt - duration.value(1, 'h');
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isOwner(request.resource.data.driverId)
        && isId(journeyId)
        && !('linkedBookingIds' in request.resource.data)
        && isValidJourney(request.resource.data);
      allow update: if isOwnerReplay()
        || (isOwner(resource.data.driverId)
          && !getChangedKeys().hasAny(['driverId', 'linkedBookingIds'])
          && hasGreaterRevision('revision')
          && isValidJourney(request.resource.data));
    }

    match /loadAlerts/{loadAlertId} {
      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow update: if isOwnerReplay()
        || (isOwner(resource.data.driverId)
          && getChangedKeys().hasOnly(['status', 'revision'])
          && hasGreaterRevision('revision')
          && request.resource.data.status in ['new', 'saved', 'deleted']);
    }

    match /bookings/{bookingId} {
      function isFirstOfferResponse(data) {
        return resource.data.offerResponse == null
          && resource.data.cancelledAt == null
          && getChangedKeys().hasOnly(['offerResponse', 'respondedAt'])
          && data.offerResponse in ['accepted', 'declined']
          && data.respondedAt is timestamp;
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow update: if isOwnerReplay()
        || (isOwner(resource.data.driverId) && isFirstOfferResponse(request.resource.data));
    }

    match /milestoneEvents/{eventId} {
      function getStopKind(milestoneType) {
        return {
          'on_site_pickup': 'pickup',
          'loaded': 'pickup',
          'on_site_delivery': 'delivery',
          'pod': 'delivery'
        }[milestoneType];
      }

      function hasMatchingPod(data) {
        let pod = getAfter(/databases/$(database)/documents/pods/$(eventId)).data;
        return pod.bookingId == data.bookingId && pod.stopId == data.stopId;
      }

      function isValidEvent(data) {
        return isId(eventId)
          && hasExactKeys(data, [
            'driverId', 'bookingId', 'stopId', 'type', 'occurredAt', 'lat', 'lng', 'fixCapturedAt'
          ])
          && data.occurredAt is timestamp
          && isOptionalCoordinatePair(data.lat, data.lng)
          && (data.fixCapturedAt == null || data.fixCapturedAt is timestamp)
          && isForAcceptedStop(data, getStopKind(data.type))
          && (data.type != 'pod' || hasMatchingPod(data));
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isForOwnBooking(request.resource.data) && isValidEvent(request.resource.data);
      allow update: if isOwnerReplay();
    }

    // A pod counts only through the event that shares its id. The event's rule checks the pair;
    // a second check here would halve the pods that fit in a batch's 20 document lookups.
    match /pods/{podId} {
      function isSignedPod(data) {
        return data.deliveryOutcome == 'signed'
          && isText(data.signerName, 2, 100)
          && isRemoteKey(data.signatureKey)
          && data.photoKey == null
          && isText(data.caption, 0, 500);
      }

      function isRefusedPod(data) {
        return data.deliveryOutcome == 'refused'
          && data.signerName == null
          && data.signatureKey == null
          && isRemoteKey(data.photoKey)
          && isText(data.caption, 1, 500);
      }

      function isValidPod(data) {
        return isId(podId)
          && hasExactKeys(data, [
            'driverId', 'bookingId', 'stopId', 'signedAt', 'deliveryOutcome',
            'signerName', 'signatureKey', 'photoKey', 'caption'
          ])
          && data.signedAt is timestamp
          && (isSignedPod(data) || isRefusedPod(data))
          && isForAcceptedStop(data, 'delivery');
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isForOwnBooking(request.resource.data) && isValidPod(request.resource.data);
      allow update: if isOwnerReplay();
    }

    // Media is accepted for a closed booking too: an upload can finish after the booking does.
    match /mediaItems/{mediaId} {
      function isValidMediaItem(data) {
        return isId(mediaId)
          && hasExactKeys(data, [
            'driverId', 'bookingId', 'stopId', 'kind', 'remoteKey', 'caption', 'takenAt'
          ])
          && (data.stopId == null || isId(data.stopId))
          && data.kind in ['photo', 'document']
          && isRemoteKey(data.remoteKey)
          && isText(data.caption, 0, 500)
          && data.takenAt is timestamp;
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow list: if isController() || isOwner(resource.data.driverId);
      allow create: if isForOwnBooking(request.resource.data)
        && isValidMediaItem(request.resource.data);
      allow update: if isOwnerReplay();
    }

    match /mediaChunks/{chunkId} {
      function isValidChunk(data) {
        return hasExactKeys(data, [
            'driverId', 'bookingId', 'remoteKey', 'index', 'chunkCount', 'bytes'
          ])
          && isRemoteKey(data.remoteKey)
          && isIntegerInRange(data.chunkCount, 1, 16)
          && isIntegerInRange(data.index, 0, data.chunkCount - 1)
          && chunkId == data.remoteKey + '_' + string(data.index)
          && data.bytes is bytes && data.bytes.size() <= 256 * 1024;
      }

      allow get: if isController() || isOwnOrMissingDocument();
      allow create: if isForOwnBooking(request.resource.data) && isValidChunk(request.resource.data);
      allow update: if isOwnerReplay();
    }

    // Notices quote messages between drivers, so controllers cannot read them.
    match /notifications/{noticeId} {
      allow get: if isOwnOrMissingDocument();
      allow list: if isOwner(resource.data.driverId);
    }

    // The id is the two participant ids, sorted and joined by '_'. All controllers are 'controller'.
    match /conversations/{conversationId} {
      function isAmong(participantIds) {
        return (isController() && 'controller' in participantIds)
          || (isActiveDriver() && request.auth.uid in participantIds);
      }

      function isParticipant() {
        return isAmong(conversationId.split('_'));
      }

      function isKnownParticipant(participantId) {
        return participantId == 'controller' || exists(getDriverPath(participantId));
      }

      function isValidConversationId() {
        let ids = conversationId.split('_');
        return conversationId == ids[0] + '_' + ids[1]
          && ids[0] < ids[1]
          && isKnownParticipant(ids[0])
          && isKnownParticipant(ids[1]);
      }

      allow get: if isParticipant();
      allow list: if isAmong(resource.data.participantIds);

      match /messages/{messageId} {
        // senderName is not compared with the driver document, which can change while the message
        // is queued. The server takes drivers' names from their documents.
        function isValidMessage(data) {
          return isId(messageId)
            && hasExactKeys(data, [
              'conversationId', 'senderId', 'senderName', 'body', 'sentAt', 'receivedAt'
            ])
            && data.conversationId == conversationId
            && isUser(data.senderId)
            && isText(data.senderName, 1, 100)
            && isText(data.body, 1, 2000)
            && data.sentAt is timestamp
            && data.receivedAt == request.time;
        }

        allow read: if isParticipant();
        allow create: if isParticipant()
          && isValidConversationId()
          && isValidMessage(request.resource.data);
      }

      match /readReceipts/{userId} {
        function isValidReceipt(data) {
          return hasExactKeys(data, ['readUntil', 'revision'])
            && data.readUntil is timestamp
            && data.readUntil <= request.time
            && isRevision(data.revision)
            && data.revision == data.readUntil.toMillis();
        }

        allow get: if isUser(userId) && isParticipant();
        allow create, update: if isUser(userId)
          && isParticipant()
          && isValidConversationId()
          && isValidReceipt(request.resource.data)
          && (resource == null || request.resource.data.revision >= resource.data.revision);
      }
    }
  }
}
