#!/bin/sh
# Fails a Release build whose API_URL is not HTTPS. Xcode sets CONFIGURATION and SRCROOT.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a Release build" >&2
  exit 1
fi
