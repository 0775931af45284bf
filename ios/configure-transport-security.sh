#!/bin/sh
# Xcode build phase. Debug builds may use plain HTTP on the local network.
# Other builds fail unless SERVER_URL is HTTPS and matches the entitlements.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

. "$SRCROOT/../.env.production"

case "$SERVER_URL" in
  https://?*) ;;
  *)
    echo "error: SERVER_URL must be an https:// origin in a release build, got '$SERVER_URL'. Set it in .env.production." >&2
    exit 1
    ;;
esac

case "$SERVER_URL/" in
  "https://$SERVER_HOST"[:/]*) ;;
  *)
    echo "error: SERVER_HOST '$SERVER_HOST' is not the host of SERVER_URL '$SERVER_URL'. Run pod install." >&2
    exit 1
    ;;
esac
