#!/bin/sh
# Xcode build phase: lets a debug build reach Metro and the API over HTTP on the local network.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
