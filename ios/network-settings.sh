#!/bin/sh
# An Xcode build phase. Plain HTTP is for debug builds only, which need it for Metro and the demo.
set -e

case "$CONFIGURATION" in
  *Debug*)
    plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
      "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
    ;;
  *)
    "$NODE_BINARY" "$SRCROOT/../scripts/require-https.js"
    ;;
esac
