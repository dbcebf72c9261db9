#!/bin/sh
# Xcode build phase: fails a release build whose API address is missing or not HTTPS.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eqs "^API_URL=[\"']?https://[^/ \"']" "$SRCROOT/../.env.release"; then
  echo "error: API_URL in .env.release must be an https:// address" >&2
  exit 1
fi
