rules_version = '2';

// Only functions read and write media, through the Admin SDK.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
