#!/bin/sh
# Lets a Debug build reach Metro and the emulators over HTTP on the local network.
# It edits the built Info.plist, so Release builds keep App Transport Security intact.
set -eu

if [ "$CONFIGURATION" != "Debug" ]; then
  exit 0
fi

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string "This debug build connects to Metro and the Firebase emulators on your Mac." "$plist_path"
