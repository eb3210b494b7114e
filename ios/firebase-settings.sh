#!/bin/sh
# An Xcode build phase. The project cannot list Firebase's file, since a build fails on a listed
# file that is missing.
set -e

bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$bundled"
  plutil -replace UIBackgroundModes -json '["remote-notification"]' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  rm -f "$bundled"
fi
