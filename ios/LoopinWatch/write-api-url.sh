#!/bin/bash
# Xcode build phase: copies API_URL from the phone's settings file into the watch app.
set -euo pipefail

settings_file="$SRCROOT/../${ENVFILE:-.env}"
api_url=$(sed -n 's/^API_URL=//p' "$settings_file" | tr -d "\"'\r")

if [[ -z $api_url ]]; then
  echo "error: API_URL is not set in $settings_file" >&2
  exit 1
fi
if [[ $CONFIGURATION == Release && $api_url != https://* ]]; then
  echo "error: API_URL must start with https:// in a release build, got $api_url" >&2
  exit 1
fi

printf '%s' "$api_url" > "$SCRIPT_OUTPUT_FILE_0"
