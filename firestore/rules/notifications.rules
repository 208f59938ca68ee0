match /inboxItems/{itemId} {
  allow read: if isUser(resource.data.userId);
}
